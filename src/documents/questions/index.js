export { createWizardContext } from './context';
export {
  completeStep,
  createChangePosition,
  getInitialPosition,
  getPreviousPosition,
  getStep,
  getStepProgress,
  getWizardProgress,
  listFindings,
  pruneDrafts,
  REVIEW_STEP_ID,
} from './flow';
export {
  buildFormSchema,
  filterFieldValue,
  getAnswerChanges,
  getFormValues,
  getStepText,
  listStepFindings,
  listVisibleFields,
} from './form';
export { listAssetOptions } from './giftSteps';
export { listOutcomes } from './outcomes';
export { NO_PERSON } from './personFields';
export { getMissingRelationship, listFamilyMembers } from './willSteps';
