import { buildProfile } from '../../test/builders';
import { createProfileSchema, getProfileFormValues } from './profileForm';

function listErrors(values, currentDate = '2027-01-09') {
  const { error } = createProfileSchema(currentDate).safeParse(values);
  return error?.issues.map((issue) => issue.message) ?? [];
}

it('requires all four fields', () => {
  expect(listErrors(getProfileFormValues())).toEqual([
    'nameRequired',
    'dobRequired',
    'regionRequired',
    'choiceRequired',
  ]);
});

it('accepts a planner on their 18th birthday', () => {
  expect(listErrors(buildProfile({ dob: '2009-01-09' }))).toEqual([]);
});

it('refuses a planner on the day before their 18th birthday', () => {
  expect(listErrors(buildProfile({ dob: '2009-01-10' }))).toEqual(['plannerUnderage']);
});

it.each([
  ['2026-02-28', ['plannerUnderage']],
  ['2026-03-01', []],
])('treats a February 29 birthday as March 1, given currentDate=%s', (currentDate, expected) => {
  expect(listErrors(buildProfile({ dob: '2008-02-29' }), currentDate)).toEqual(expected);
});

it('accepts the region OTHER', () => {
  expect(listErrors(buildProfile({ region: 'OTHER' }))).toEqual([]);
});
