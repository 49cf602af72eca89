import { createFinding } from '../shared/findings';
import { applyAnswerChanges, createWizardContext } from './context';
import { ESTATE_PLAN_STEPS } from './estatePlanSteps';
import { findDraft, listAnswerNames } from './form';
import { FINANCIAL_STEPS, HEALTHCARE_STEPS } from './poaSteps';
import { WILL_STEPS } from './willSteps';

export const REVIEW_STEP_ID = 'review';

const reviewStep = { id: REVIEW_STEP_ID, textKey: 'wizard:review', fields: [] };

/**
 * A step has an `id`, the `textKey` of its texts and its `fields`, and optionally:
 * - `isApplicable(context)`: if false, the step is skipped and its answers are removed;
 * - `isAsked(context)`: if false, the step is skipped but keeps its answers and opens from Review;
 * - `isFollowUp`: it shares the previous step's number, so that answers do not change the count;
 * - `listSubjects(context)`: the people whom its question names;
 * - `relatedStepId`: a step that it links to;
 * - `answerNames` and `buildAnswers(values, context)`, unless each field is one answer.
 */
const STEPS_BY_TYPE = {
  will: [...WILL_STEPS, reviewStep],
  poa_financial: [...FINANCIAL_STEPS, reviewStep],
  poa_healthcare: [...HEALTHCARE_STEPS, reviewStep],
  estate_plan: [...ESTATE_PLAN_STEPS, reviewStep],
};

export function getStep(type, stepId) {
  return STEPS_BY_TYPE[type].find((step) => step.id === stepId);
}

// A blocking finding must be fixable, even on a step that does not otherwise apply.
function hasBlockingFinding(step, { findings }) {
  return findings.some((finding) => finding.isBlocking && finding.fix.stepId === step.id);
}

function canOpenStep(step, context) {
  return (step.isApplicable?.(context) ?? true) || hasBlockingFinding(step, context);
}

function isInSequence(step, context) {
  const isAsked = step.isAsked?.(context) ?? true;
  return (isAsked && canOpenStep(step, context)) || hasBlockingFinding(step, context);
}

/** Returns the steps that Back and Next visit, which include `stepId`, and that step's index. */
function getSequence(context, stepId) {
  const steps = STEPS_BY_TYPE[context.type].filter(
    (step) => step.id === stepId || isInSequence(step, context),
  );
  return { steps, index: steps.findIndex((step) => step.id === stepId) };
}

/**
 * A position is `{stepId, changeStepId?}`. `changeStepId` is the step that Change or Fix opened:
 * the wizard returns to Review after that step and its follow-ups.
 */
export function createChangePosition(stepId) {
  return stepId === REVIEW_STEP_ID ? { stepId } : { stepId, changeStepId: stepId };
}

/** Opens `requestedStepId`, or else resumes at the stored step or the next one that applies. */
export function getInitialPosition(context, requestedStepId) {
  const { type, document } = context;
  const defaultStepId = document?.status === 'ready' ? REVIEW_STEP_ID : null;
  const targetStepId = requestedStepId ?? document?.currentStepId ?? defaultStepId;
  const steps = STEPS_BY_TYPE[type];
  const targetIndex = steps.findIndex((step) => step.id === targetStepId);
  const { id } = steps.find((step, index) => index >= targetIndex && canOpenStep(step, context));
  return requestedStepId ? createChangePosition(id) : { stepId: id };
}

/** Returns null on the first step. */
export function getPreviousPosition(context, { stepId, changeStepId }) {
  if (stepId === changeStepId) return { stepId: REVIEW_STEP_ID };
  const { steps, index } = getSequence(context, stepId);
  return index === 0 ? null : { stepId: steps[index - 1].id, changeStepId };
}

function getNextPosition(context, { stepId, changeStepId }) {
  const { steps, index } = getSequence(context, stepId);
  const nextStep = steps[index + 1];
  if (changeStepId && !nextStep.isFollowUp) return { stepId: REVIEW_STEP_ID };
  return { stepId: nextStep.id, changeStepId };
}

/** Returns the drafts that still apply, by step id, or undefined if none does. */
export function pruneDrafts(context) {
  // The fields of an unavailable document have no state rules from which to list options.
  if (context.offer.kind === 'unavailable') return context.answers.drafts;
  const entries = STEPS_BY_TYPE[context.type].flatMap((step) => {
    const draft = findDraft(step, context);
    return draft && canOpenStep(step, context) ? [[step.id, draft]] : [];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/**
 * Returns `{answers, position}`: the step's `answerChanges` with every answer that no longer
 * applies set to undefined, and the position that follows.
 */
export function completeStep(context, position, answerChanges) {
  const nextContext = applyAnswerChanges(context, answerChanges);
  const obsoleteEntries = STEPS_BY_TYPE[context.type]
    .filter((step) => !canOpenStep(step, nextContext))
    .flatMap(listAnswerNames)
    .map((name) => [name, undefined]);
  return {
    answers: {
      ...answerChanges,
      ...Object.fromEntries(obsoleteEntries),
      drafts: pruneDrafts(nextContext),
    },
    position: getNextPosition(nextContext, position),
  };
}

/** Returns a blocking finding for each draft, then the findings of the plan checks. */
export function listFindings(context) {
  const { type, offer, findings } = context;
  if (offer.kind === 'unavailable') return findings;
  const draftFindings = Object.keys(pruneDrafts(context) ?? {}).map((stepId) =>
    createFinding('answer_unfinished', {
      fix: { stepId },
      params: { stepTextKey: getStep(type, stepId).textKey },
    }),
  );
  return [...draftFindings, ...findings];
}

export function getStepProgress(context, stepId) {
  const { steps, index } = getSequence(context, stepId);
  const countNumberedSteps = (list) => list.filter((step) => !step.isFollowUp).length;
  return {
    stepNumber: countNumberedSteps(steps.slice(0, index + 1)),
    stepCount: countNumberedSteps(steps),
  };
}

/** Returns `{stepNumber, stepCount}` for the step at which the wizard of `type` resumes. */
export function getWizardProgress(type, plan, currentDate) {
  const context = createWizardContext(type, plan, currentDate);
  return getStepProgress(context, getInitialPosition(context).stepId);
}
