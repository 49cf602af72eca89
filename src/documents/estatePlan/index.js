import { checkPrintedText } from '../shared/checks';
import { listEstatePlanChanges } from './changes';
import { listLatestSignedCopies } from './documentSummaries';
import { buildEstatePlanInput } from './input';
import { estatePlanTemplateV1 } from './v1';

// Every finding is advice: an incomplete plan is still worth handing to an executor.
function validateEstatePlan({ plan, answers }) {
  return [
    ...checkPrintedText(answers.executorMessage, { stepId: 'message' }),
    ...plan.assets.flatMap(({ id, name, institution, notes }) =>
      checkPrintedText([name, institution, notes].join('; '), { assetId: id }),
    ),
    ...listLatestSignedCopies(plan).flatMap(({ id, documentType, originalLocation }) =>
      checkPrintedText(originalLocation, { signedCopyId: id, documentType }),
    ),
  ];
}

export const estatePlanDefinition = {
  requiresState: false,
  validate: validateEstatePlan,
  buildInput: buildEstatePlanInput,
  listChanges: listEstatePlanChanges,
  templateVersion: '1',
  templates: { 1: estatePlanTemplateV1 },
};
