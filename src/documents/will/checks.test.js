import noResiduePlan from '../../../dev/plans/blocked-no-residue.json';
import coloradoPlan from '../../../dev/plans/family-colorado.json';
import { buildAsset, buildBeneficiary, buildPlan } from '../../../test/builders';
import { CURRENT_DATE, listFindingCodes } from '../../../test/documentText';
import {
  addPerson,
  buildShares,
  deletePerson,
  updateAnswers,
  updateAsset,
  updatePerson,
  updateProfile,
} from '../../../test/planEdits';
import { i18n } from '../../locales/i18n';
import { validatePlan } from '../pipeline';

const basePlan = {
  ...coloradoPlan,
  assets: [buildAsset({ id: 'car', name: 'Car' }, { ana: '100.00' })],
};
const eva = buildBeneficiary({
  id: 'eva',
  fullName: 'Eva Moreno',
  relationship: 'child',
  dob: '2004-01-01',
});

function updateWill(answers, plan = basePlan) {
  return updateAnswers(plan, 'will', answers);
}

function listFindings(plan) {
  return validatePlan('will', plan, CURRENT_DATE).map(({ textKey, params, ...finding }) => ({
    ...finding,
    title: i18n.t(`${textKey}.title`, params),
    message: i18n.t(`${textKey}.message`, params),
  }));
}

// A message is a whole sentence with no placeholder left in it.
const message = expect.stringMatching(/^[^{}]+\.$/);

it('finds nothing in a complete plan', () => {
  expect(listFindings(basePlan)).toEqual([]);
});

it.each([
  [
    'residue_incomplete',
    'Choose who gets everything else',
    updateWill({ residuaryShares: null }),
    { stepId: 'residue' },
  ],
  [
    'residue_incomplete',
    'Shares of everything else total 99.98%',
    updateWill({ residuaryShares: buildShares({ david: '99.98' }) }),
    { stepId: 'residue' },
  ],
  [
    'residue_incomplete',
    'Backup shares total 110%',
    updateWill({ contingentShares: buildShares({ mia: '60.00', leo: '50.00' }) }),
    { stepId: 'contingent' },
  ],
  [
    'fiduciary_missing',
    'Choose an executor',
    updateWill({ executorId: null }),
    { stepId: 'executor' },
  ],
  [
    'fiduciary_minor',
    'Mia is too young for this role',
    updateWill({ alternateGuardianId: 'mia' }),
    { stepId: 'alternateGuardian' },
  ],
  [
    'fiduciary_ineligible',
    'Valley Food Bank can’t take this role',
    updateWill({ executorId: 'food-bank' }),
    { stepId: 'executor' },
  ],
  [
    'spouse_not_named',
    'Add your spouse',
    updatePerson(basePlan, 'david', { relationship: 'friend' }),
    { stepId: 'family' },
  ],
  [
    'spouse_not_named',
    'More than one spouse is listed',
    updatePerson(basePlan, 'ana', { relationship: 'spouse' }),
    { stepId: 'family' },
  ],
  [
    'marital_status_conflict',
    'Are you married to David?',
    updateProfile(basePlan, { maritalStatus: 'divorced' }),
    { profile: true },
  ],
  [
    'child_not_addressed',
    'Eva isn’t in your will',
    addPerson(basePlan, eva),
    { stepId: 'omissions' },
  ],
  [
    'excluded_person_inherits',
    'Leo is both left out and given something',
    updateWill({ excludedBeneficiaryIds: ['leo'] }),
    { stepId: 'omissions' },
  ],
  [
    'person_deleted',
    'Someone you chose was deleted',
    deletePerson(basePlan, 'food-bank'),
    { stepId: 'gifts' },
  ],
  [
    'person_deceased',
    'Carmen has died',
    updatePerson(basePlan, 'carmen', { isDeceased: true }),
    { stepId: 'alternateGuardian' },
  ],
  [
    'region_unsupported',
    'Not available where you live',
    updateProfile(basePlan, { region: 'OTHER' }),
    { profile: true },
  ],
])('blocks with %s: %s', (code, title, plan, fix) => {
  expect(listFindings(plan)).toEqual([{ code, isBlocking: true, title, message, fix }]);
});

it.each([
  [
    'asset_outside_will',
    'Your Car skips this will',
    updateAsset(basePlan, 'car', { transferMethod: 'trust' }),
    { assetId: 'car' },
  ],
  [
    'asset_not_in_will',
    'Car isn’t a gift in your will',
    updateWill({ bequestAssetIds: [] }),
    { stepId: 'gifts' },
  ],
  [
    'allocation_incomplete',
    'Car is 62% assigned',
    updateAsset(basePlan, 'car', { allocations: buildShares({ ana: '62.00' }) }),
    { assetId: 'car' },
  ],
  [
    'guardian_missing',
    'No guardian for Mia and Leo',
    updateWill({ guardianId: null }),
    { stepId: 'guardian' },
  ],
  [
    'alternate_missing',
    'No backup guardian',
    updateWill({ alternateGuardianId: null }),
    { stepId: 'alternateGuardian' },
  ],
  [
    'alternate_missing',
    'No backup executor',
    updateWill({ alternateExecutorId: 'david' }),
    { stepId: 'alternateExecutor' },
  ],
  [
    'contingent_missing',
    'No backup for everything else',
    updateWill({ contingentShares: [], excludedBeneficiaryIds: ['mia', 'leo'] }),
    { stepId: 'contingent' },
  ],
  [
    'deceased_child_descendants',
    'Did Eva have children?',
    addPerson(basePlan, { ...eva, isDeceased: true }),
    { stepId: 'residue' },
  ],
  [
    'child_dob_missing',
    'How old is Mia?',
    updatePerson(basePlan, 'mia', { dob: null }),
    { beneficiaryId: 'mia' },
  ],
  [
    'spouse_share_partial',
    'David may be able to claim more',
    updateWill({ residuaryShares: buildShares({ david: '50.00', ana: '50.00' }) }),
    { stepId: 'residue' },
  ],
  [
    'spouse_share_partial',
    'David already owns half of what you share',
    updateWill(
      { residuaryShares: buildShares({ ana: '100.00' }) },
      updateProfile(basePlan, { region: 'TX' }),
    ),
    { stepId: 'residue' },
  ],
  [
    'louisiana_forced_heir',
    'Louisiana reserves a share for Mia and Leo',
    updateProfile(basePlan, { region: 'LA' }),
    { stepId: 'residue' },
  ],
  [
    'secret_in_text',
    'This looks like a private number or phrase',
    updateWill({ funeralWishes: 'Policy 123456789' }),
    { stepId: 'wishes' },
  ],
])('advises with %s: %s', (code, title, plan, fix) => {
  expect(listFindings(plan)).toEqual([{ code, isBlocking: false, title, message, fix }]);
});

it.each([
  ['residue', { residuaryShares: buildShares({ deleted: '100.00' }) }],
  ['contingent', { contingentShares: buildShares({ deleted: '100.00' }) }],
  ['executor', { executorId: 'deleted' }],
  ['guardian', { guardianId: 'deleted' }],
  ['omissions', { excludedBeneficiaryIds: ['deleted'] }],
  ['pets', { petCare: { caretakerId: 'deleted' } }],
])('points a deleted person at the %s step', (stepId, answers) => {
  expect(listFindings(updateWill(answers))[0]).toMatchObject({
    code: 'person_deleted',
    fix: { stepId },
  });
});

it('lists blocking findings first when the will is not started', () => {
  expect(listFindingCodes('will', buildPlan())).toEqual([
    'residue_incomplete',
    'fiduciary_missing',
    'contingent_missing',
  ]);
});

it('blocks a will that lists gifts but has no residue', () => {
  expect(listFindingCodes('will', noResiduePlan)[0]).toBe('residue_incomplete');
});
