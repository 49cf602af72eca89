import { STATE_NAMES } from '../../constants/regions';
import { getShortName } from '../../lib/names';
import { checkFiduciaries, checkPersonReferences } from '../shared/checks';
import { createFinding } from '../shared/findings';
import {
  formatShortNames,
  getSpouse,
  isMarried,
  isUnderAge,
  listDeceasedChildren,
  listLivingChildren,
  listLivingRelatives,
  listMinorChildren,
} from '../shared/people';
import { getRecipientIds, listBeneficiaryIds, listUnaddressedChildren } from './gifts';
import STATE_RULES from './v1/stateRules.json';

// La. Civ. Code art. 1493.
const FORCED_HEIR_AGE_LIMIT = 24;

function createPersonFinding(code, person, fix) {
  return createFinding(code, { fix, params: { name: getShortName(person) } });
}

function checkSpouse({ plan }) {
  const spouses = listLivingRelatives(plan, 'spouse');
  if (!isMarried(plan.profile)) {
    return spouses.map((spouse) =>
      createPersonFinding('marital_status_conflict', spouse, { profile: true }),
    );
  }
  if (spouses.length === 1) return [];
  const variant = spouses.length === 0 ? 'none' : 'several';
  const params = { names: formatShortNames(spouses) };
  return [createFinding('spouse_not_named', { fix: { stepId: 'family' }, params, variant })];
}

function checkSpouseShare({ plan, answers }) {
  const spouse = isMarried(plan.profile) && getSpouse(plan);
  const residuaryIds = listBeneficiaryIds(answers.residuaryShares);
  if (!spouse || residuaryIds.every((id) => id === spouse.id)) return [];
  const { region } = plan.profile;
  const variant = STATE_RULES[region].hasCommunityProperty
    ? 'community_property'
    : 'elective_share';
  const params = { name: getShortName(spouse), state: STATE_NAMES[region] };
  return [createFinding('spouse_share_partial', { fix: { stepId: 'residue' }, params, variant })];
}

function checkOmissions(context) {
  const { plan, answers, peopleById, currentDate } = context;
  const fix = { stepId: 'omissions' };
  const recipientIds = getRecipientIds(context);
  const excludedIds = new Set(answers.excludedBeneficiaryIds);
  const deletedIds = [...excludedIds].filter((id) => !peopleById.has(id));
  return [
    ...listUnaddressedChildren(plan, currentDate).map((child) =>
      createPersonFinding('child_not_addressed', child, fix),
    ),
    ...plan.beneficiaries
      .filter((person) => excludedIds.has(person.id) && recipientIds.has(person.id))
      .map((person) => createPersonFinding('excluded_person_inherits', person, fix)),
    ...checkPersonReferences(context, deletedIds, fix),
  ];
}

function checkDeceasedChildren(context) {
  const recipientIds = getRecipientIds(context);
  const grandchildren = listLivingRelatives(context.plan, 'grandchild');
  if (grandchildren.some((grandchild) => recipientIds.has(grandchild.id))) return [];
  return listDeceasedChildren(context.plan).map((child) =>
    createPersonFinding('deceased_child_descendants', child, { stepId: 'residue' }),
  );
}

function checkBirthDates({ plan }) {
  return listLivingChildren(plan)
    .filter((child) => !child.dob)
    .map((child) => createPersonFinding('child_dob_missing', child, { beneficiaryId: child.id }));
}

function checkGuardians(context) {
  const minorChildren = listMinorChildren(context.plan, context.currentDate);
  if (minorChildren.length === 0) return [];
  if (context.answers.guardianId) return checkFiduciaries(context, 'guardian');
  const params = { names: formatShortNames(minorChildren) };
  return [createFinding('guardian_missing', { fix: { stepId: 'guardian' }, params })];
}

function checkForcedHeirs({ plan, currentDate }) {
  if (plan.profile.region !== 'LA') return [];
  const forcedHeirs = listLivingChildren(plan).filter((child) =>
    isUnderAge(child, FORCED_HEIR_AGE_LIMIT, currentDate),
  );
  if (forcedHeirs.length === 0) return [];
  const params = { names: formatShortNames(forcedHeirs) };
  return [createFinding('louisiana_forced_heir', { fix: { stepId: 'residue' }, params })];
}

export const FAMILY_CHECKS = [
  checkSpouse,
  checkOmissions,
  checkGuardians,
  checkBirthDates,
  checkForcedHeirs,
  checkSpouseShare,
  checkDeceasedChildren,
];
