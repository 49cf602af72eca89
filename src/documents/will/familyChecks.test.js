import omittedChildPlan from '../../../dev/plans/blocked-omitted-child.json';
import coloradoPlan from '../../../dev/plans/family-colorado.json';
import { listFindingCodes } from '../../../test/documentText';
import { deletePerson, updateAnswers, updatePerson, updateProfile } from '../../../test/planEdits';

it('accepts an omitted child once the omission is deliberate', () => {
  const plan = updateAnswers(omittedChildPlan, 'will', { excludedBeneficiaryIds: ['ray'] });

  expect(listFindingCodes('will', plan)).toEqual(['contingent_missing', 'alternate_missing']);
});

it('does not ask about a deceased child’s children when a grandchild has a share', () => {
  const plan = updatePerson(omittedChildPlan, 'ray', { isDeceased: true });

  expect(listFindingCodes('will', plan)).not.toContain('deceased_child_descendants');
});

it('ignores a deleted guardian once every child is an adult', () => {
  const plan = deletePerson(coloradoPlan, 'carmen');

  expect(listFindingCodes('will', plan, '2040-01-01')).not.toContain('person_deleted');
});

it.each([
  ['2044-08-08', true],
  ['2044-08-09', false],
])('on %s, around the last 24th birthday, reports a forced heir: %p', (currentDate, expected) => {
  const plan = updateProfile(coloradoPlan, { region: 'LA' });

  expect(listFindingCodes('will', plan, currentDate).includes('louisiana_forced_heir')).toBe(
    expected,
  );
});
