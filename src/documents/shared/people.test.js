import { buildBeneficiary, buildPlan, buildProfile } from '../../../test/builders';
import { canServeAsFiduciary, getSpouse, listLivingChildren, listMinorChildren } from './people';

const CURRENT_DATE = '2027-01-09';

function buildChild(id, dob, fields) {
  return buildBeneficiary({ id, dob, relationship: 'child', ...fields });
}

it.each([
  ['CO', '2009-01-10', 1],
  ['CO', '2009-01-09', 0],
  ['AL', '2008-01-10', 1],
  ['NE', '2008-01-10', 1],
  ['NE', '2008-01-09', 0],
  ['MS', '2006-01-10', 1],
  ['MS', '2006-01-09', 0],
])('in %s counts a child born on %s as %i minors', (region, dob, expectedCount) => {
  const plan = buildPlan({
    profile: buildProfile({ region }),
    beneficiaries: [buildChild('mia', dob)],
  });

  expect(listMinorChildren(plan, CURRENT_DATE)).toHaveLength(expectedCount);
});

it('lists living children eldest first', () => {
  const beneficiaries = [
    buildChild('leo', '2020-08-09'),
    buildChild('eva', '2010-01-01', { isDeceased: true }),
    buildChild('mia', '2017-03-21'),
  ];

  expect(listLivingChildren(buildPlan({ beneficiaries })).map((child) => child.id)).toEqual([
    'mia',
    'leo',
  ]);
});

it('does not count a deceased spouse', () => {
  const beneficiaries = [buildBeneficiary({ relationship: 'spouse', isDeceased: true })];

  expect(getSpouse(buildPlan({ beneficiaries }))).toBeNull();
});

it.each([
  ['an adult', true, { dob: '1980-01-01' }],
  ['a person of unknown age', true, { dob: null }],
  ['a minor', false, { dob: '2015-01-01' }],
  ['a deceased person', false, { isDeceased: true }],
  ['a charity', false, { relationship: 'charity' }],
])('answers whether %s can be a fiduciary with %p', (_, expected, fields) => {
  expect(canServeAsFiduciary(buildBeneficiary(fields), buildPlan(), CURRENT_DATE)).toBe(expected);
});
