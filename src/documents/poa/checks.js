import { STATE_NAMES } from '../../constants/regions';
import { checkFiduciaries, checkPrintedText } from '../shared/checks';
import { createFinding } from '../shared/findings';
import { checkIdentities } from '../shared/namesakes';
import { getAgeOfMajority, isMinor } from '../shared/people';
import { CHOICES_BY_TYPE } from './choices';
import { listAppointedPeople } from './input';
import { listRestrictions } from './restrictions';

// Every other answer has a step of its own name.
const STEP_IDS = {
  effectiveCondition: 'effective',
  effectiveDate: 'effective',
  durable: 'durability',
};

function getFix(field) {
  return { stepId: STEP_IDS[field] ?? field };
}

/** `answer` is one value or a list of values. */
function includesAny(answer, values) {
  return [answer].flat().some((value) => values.includes(value));
}

function checkRequiredAnswers(type, { answers }, requiredFields) {
  const missingFields = requiredFields.filter(
    (field) => !includesAny(answers[field], CHOICES_BY_TYPE[type][field]),
  );
  if (answers.effectiveCondition === 'on_date' && !answers.effectiveDate) {
    missingFields.push('effectiveDate');
  }
  return missingFields.map((field) =>
    createFinding('answer_missing', { variant: field, fix: getFix(field) }),
  );
}

function checkRestrictions(type, { plan, answers }) {
  const { region } = plan.profile;
  const params = { state: STATE_NAMES[region] };
  return listRestrictions(type, region, answers)
    .filter(({ field, values }) => includesAny(answers[field], values))
    .map(({ field, reason }) =>
      createFinding('option_not_allowed', { variant: reason, params, fix: getFix(field) }),
    );
}

// The app admits planners from 18, but three states set a higher age of majority.
function checkPlannerAge({ plan, currentDate }) {
  if (!isMinor(plan.profile, plan, currentDate)) return [];
  const { region } = plan.profile;
  const params = { state: STATE_NAMES[region], age: getAgeOfMajority(region) };
  return [createFinding('planner_minor', { params, fix: { profile: true } })];
}

export function validatePoa(type, context, requiredFields) {
  return [
    ...checkFiduciaries(context, 'agent'),
    ...checkIdentities(listAppointedPeople(context), context.plan),
    ...checkRequiredAnswers(type, context, requiredFields),
    ...checkRestrictions(type, context),
    ...checkPrintedText(context.answers.instructions, getFix('instructions')),
    ...checkPlannerAge(context),
  ];
}
