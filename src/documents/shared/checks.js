import { getShortName } from '../../lib/names';
import { createFinding } from './findings';
import { canServeAsFiduciary, getAgeOfMajority, isMinor } from './people';
import { containsSecret } from './secrets';

// A role is also the id of its wizard step, and each step's answer is `${stepId}Id`.
const ALTERNATE_STEP_IDS = {
  executor: 'alternateExecutor',
  guardian: 'alternateGuardian',
  agent: 'alternateAgent',
};

/** Checks that each of `personIds` is a living person in the plan. */
export function checkPersonReferences({ peopleById }, personIds, fix) {
  const people = [...new Set(personIds)].map((id) => peopleById.get(id));
  if (people.includes(undefined)) return [createFinding('person_deleted', { fix })];
  return people
    .filter((person) => person.isDeceased)
    .map((person) =>
      createFinding('person_deceased', { fix, params: { name: getShortName(person) } }),
    );
}

function checkEligibility(context, personId, stepId) {
  const { plan, peopleById, currentDate } = context;
  const fix = { stepId };
  const referenceFindings = checkPersonReferences(context, [personId], fix);
  if (referenceFindings.length > 0) return referenceFindings;

  const person = peopleById.get(personId);
  if (canServeAsFiduciary(person, plan, currentDate)) return [];
  const code = isMinor(person, plan, currentDate) ? 'fiduciary_minor' : 'fiduciary_ineligible';
  const params = { name: getShortName(person), age: getAgeOfMajority(plan.profile.region) };
  return [createFinding(code, { fix, params })];
}

/** Checks the first choice and the alternate for `role`: executor, guardian or agent. */
export function checkFiduciaries(context, role) {
  const alternateStepId = ALTERNATE_STEP_IDS[role];
  const primaryId = context.answers[`${role}Id`];
  const alternateId = context.answers[`${alternateStepId}Id`];
  if (!primaryId) {
    return [createFinding('fiduciary_missing', { variant: role, fix: { stepId: role } })];
  }

  const alternateFindings =
    alternateId && alternateId !== primaryId
      ? checkEligibility(context, alternateId, alternateStepId)
      : [createFinding('alternate_missing', { variant: role, fix: { stepId: alternateStepId } })];
  return [...checkEligibility(context, primaryId, role), ...alternateFindings];
}

/** Checks `text`, which the document prints and which may be null or undefined, for secrets. */
export function checkPrintedText(text, fix) {
  return text && containsSecret(text) ? [createFinding('secret_in_text', { fix })] : [];
}
