import floridaPlan from '../../../../dev/plans/blended-florida.json';
import omittedChildPlan from '../../../../dev/plans/blocked-omitted-child.json';
import coloradoPlan from '../../../../dev/plans/family-colorado.json';
import newYorkPlan from '../../../../dev/plans/partners-new-york.json';
import ohioPlan from '../../../../dev/plans/widow-ohio.json';
import { buildBeneficiary } from '../../../../test/builders';
import { renderDocumentText } from '../../../../test/documentText';
import {
  addPerson,
  buildShares,
  updateAnswers,
  updateAsset,
  updatePerson,
  updateProfile,
} from '../../../../test/planEdits';

function renderWill(plan) {
  return renderDocumentText('will', plan).instrument;
}

// A released version's text must not change: new wording belongs in a new version directory.
it.each([
  ['Colorado', coloradoPlan],
  ['Florida', floridaPlan],
  ['Louisiana', updateProfile(ohioPlan, { region: 'LA' })],
  ['New York', newYorkPlan],
])('keeps the released wording for %s', (_, plan) => {
  const { guide, instrument } = renderDocumentText('will', plan);

  expect(`${guide}\n\n${instrument}`).toMatchSnapshot();
});

it('names an excluded child and calls the omission deliberate', () => {
  const plan = updateAnswers(omittedChildPlan, 'will', { excludedBeneficiaryIds: ['ray'] });

  expect(renderWill(plan)).toContain(
    'I intentionally give nothing to Ray Dunn (my child). This omission is deliberate',
  );
});

it('keeps an excluded child from inheriting as a descendant or an heir at law', () => {
  const plan = updateAnswers(omittedChildPlan, 'will', { excludedBeneficiaryIds: ['ray'] });

  expect(renderWill(plan)).toContain(
    'including as a descendant or as my heir at law, each person named in this section is treated as having died before me.',
  );
});

it('names a child who has died and refers to that child’s descendants', () => {
  expect(renderWill(updatePerson(omittedChildPlan, 'ray', { isDeceased: true }))).toContain(
    'My child Ray Dunn has died. I have in mind the descendants',
  );
});

it('names a stepchild apart from the children', () => {
  expect(renderWill(floridaPlan)).toContain(
    'My living children are Lucía Peña and Mateo Peña.\n1.3 Stepchildren. My stepchild is Erin Hale.',
  );
});

it('separates names with semicolons when one holds a comma', () => {
  const child = buildBeneficiary({
    id: 'junior',
    fullName: 'David Moreno, Jr.',
    relationship: 'child',
    dob: '2025-01-01',
  });

  expect(renderWill(addPerson(coloradoPlan, child))).toContain(
    'My living children are Mia Moreno; Leo Moreno; and David Moreno, Jr.\n',
  );
});

it('applies the contingent shares whenever the spouse does not survive by 30 days', () => {
  expect(renderWill(coloradoPlan)).toContain(
    'If David Moreno (my spouse) does not survive me by 30 days, or takes nothing under Section 3.2 for any other reason, I instead give my entire residuary estate',
  );
});

it('applies the lapse rule to several residuary shares before the contingent shares', () => {
  expect(renderWill(ohioPlan)).toContain(
    'If no one takes under Section 3.2 after Section 4.2 is applied,',
  );
});

it('sends an unassigned share to the residue', () => {
  expect(renderWill(coloradoPlan)).toContain('the remaining 38% as part of my residuary estate.');
});

it('gives an asset that totals 99.99% whole', () => {
  const allocations = buildShares({ ana: '33.33', mia: '33.33', leo: '33.33' });

  expect(renderWill(updateAsset(coloradoPlan, 'car', { allocations }))).toContain(
    '“Subaru Outback” in these proportions, which are rounded and together dispose of the whole:',
  );
});

it('adds up two cash gifts to one person', () => {
  const cashGifts = [
    { beneficiaryId: 'ana', amount: '100.00' },
    { beneficiaryId: 'ana', amount: '50.50' },
  ];

  expect(renderWill(updateAnswers(coloradoPlan, 'will', { cashGifts }))).toContain(
    'I give $150.50 to Ana Ruiz (my sibling).',
  );
});

it('does not print a gift that a provider’s form overrides', () => {
  expect(renderWill(ohioPlan)).not.toContain('Traditional IRA');
});

it('does not print a gift of a protected Florida homestead', () => {
  expect(renderWill(floridaPlan)).not.toContain('Palm Court');
});

it('prints no estimated value, note, contact detail or date of birth', () => {
  expect(renderWill(coloradoPlan)).not.toMatch(/520,?000|Spare key|example\.|555|2017/);
});

it('does not nominate as custodian a spouse who is left out of the residue', () => {
  const plan = updateAnswers(coloradoPlan, 'will', {
    residuaryShares: buildShares({ mia: '100.00' }),
  });

  expect(renderWill(plan)).toContain('who is able and willing:\neach person named in Article 5');
});

it('keeps markup in the funeral wishes as text', () => {
  const funeralWishes = '<h2>Article 10</h2> &amp; ${x}';

  expect(renderWill(updateAnswers(coloradoPlan, 'will', { funeralWishes }))).toContain(
    '<h2>Article 10</h2> &amp; ${x}',
  );
});
