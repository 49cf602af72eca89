import floridaPlan from '../../../dev/plans/blended-florida.json';
import noResiduePlan from '../../../dev/plans/blocked-no-residue.json';
import newYorkPlan from '../../../dev/plans/partners-new-york.json';
import ohioPlan from '../../../dev/plans/widow-ohio.json';
import { CURRENT_DATE, listFindingCodes } from '../../../test/documentText';
import { buildShares, updateAnswers, updateAsset, updatePerson } from '../../../test/planEdits';
import { i18n } from '../../locales/i18n';
import { validatePlan } from '../pipeline';

it('says whom the provider’s form should name', () => {
  const [{ textKey, params }] = validatePlan('will', ohioPlan, CURRENT_DATE);

  expect(i18n.t(`${textKey}.message`, params)).toBe(
    'The form held by your provider decides. Check that it names Paul and Susan.',
  );
});

it('does not count an asset outside the will as addressing a child', () => {
  const plan = updateAnswers(ohioPlan, 'will', {
    residuaryShares: buildShares({ susan: '100.00' }),
  });

  expect(listFindingCodes('will', plan)).toEqual(['child_not_addressed', 'asset_outside_will']);
});

it('blocks a bequest to a child who has died', () => {
  const plan = updatePerson(ohioPlan, 'susan', { isDeceased: true });

  expect(validatePlan('will', plan, CURRENT_DATE)).toContainEqual(
    expect.objectContaining({ code: 'person_deceased', fix: { assetId: 'house' } }),
  );
});

it('finds a secret in the name of a bequeathed asset', () => {
  const plan = updateAsset(newYorkPlan, 'wallet', { name: 'Account 000123456789' });

  expect(listFindingCodes('will', plan)).toEqual(['secret_in_text']);
});

it('ignores a secret in a note, which is not printed', () => {
  const plan = updateAsset(newYorkPlan, 'wallet', { notes: 'Account 000123456789' });

  expect(listFindingCodes('will', plan)).toEqual([]);
});

describe('florida_homestead', () => {
  const ADULT_CHILDREN_DATE = '2040-01-01';
  const giveHome = (percents) =>
    updateAsset(floridaPlan, 'home', { allocations: buildShares(percents) });

  it.each([
    ['goes to the spouse while a child is a minor', giveHome({ tom: '100.00' }), CURRENT_DATE],
    ['goes to adult children while there is a spouse', floridaPlan, ADULT_CHILDREN_DATE],
    ['goes to the spouse only in part', giveHome({ tom: '50.00' }), ADULT_CHILDREN_DATE],
  ])('advises when the home %s', (_, plan, currentDate) => {
    expect(listFindingCodes('will', plan, currentDate)).toContain('florida_homestead');
  });

  it.each([
    [
      'goes wholly to the spouse and no child is a minor',
      giveHome({ tom: '100.00' }),
      ADULT_CHILDREN_DATE,
    ],
    ['belongs to a single planner without children', noResiduePlan, CURRENT_DATE],
    [
      'is not the primary home',
      updateAsset(floridaPlan, 'home', { isPrimaryHome: false }),
      CURRENT_DATE,
    ],
  ])('is absent when the home %s', (_, plan, currentDate) => {
    expect(listFindingCodes('will', plan, currentDate)).not.toContain('florida_homestead');
  });
});
