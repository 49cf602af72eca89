import {
  buildFormSchema,
  completeStep,
  createWizardContext,
  getAnswerChanges,
  getFormValues,
  getInitialPosition,
  getStep,
} from '../src/documents/questions';
import { applyAnswerChanges } from '../src/documents/questions/context';
import { CURRENT_DATE } from './documentText';

// Runs a wizard without its screens. A wizard state is `{context, position}`.

export function openWizard(type, plan, stepId) {
  const context = createWizardContext(type, plan, CURRENT_DATE);
  return { context, position: getInitialPosition(context, stepId) };
}

export function getCurrentStep({ context, position }) {
  return getStep(context.type, position.stepId);
}

export function getValues(wizard, changedValues) {
  return { ...getFormValues(getCurrentStep(wizard), wizard.context), ...changedValues };
}

/** Returns the key of the error with which Next refuses the step, or undefined. */
export function getErrorKey(wizard, changedValues) {
  const values = getValues(wizard, changedValues);
  const schema = buildFormSchema(getCurrentStep(wizard), wizard.context, values);
  return schema.safeParse(values).error?.issues[0].message;
}

function getChanges(wizard, changedValues) {
  return getAnswerChanges(getCurrentStep(wizard), wizard.context, getValues(wizard, changedValues));
}

/** Returns the state after the step's input is saved without Next. */
export function autosaveStep(wizard, changedValues) {
  const context = applyAnswerChanges(wizard.context, getChanges(wizard, changedValues));
  return { ...wizard, context };
}

/** Returns the state after Next. Throws if Next refuses the step. */
export function submitStep(wizard, changedValues) {
  const { stepId } = wizard.position;
  const changes = getChanges(wizard, changedValues);
  if (changes.drafts?.[stepId]) {
    throw new Error(`Step "${stepId}" is invalid: ${getErrorKey(wizard, changedValues)}`);
  }
  const { answers, position } = completeStep(wizard.context, wizard.position, changes);
  return { context: applyAnswerChanges(wizard.context, answers), position };
}
