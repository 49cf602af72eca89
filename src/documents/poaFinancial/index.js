import { listPoaChanges } from '../poa/changes';
import { validatePoa } from '../poa/checks';
import { SPECIAL_POWERS } from '../poa/choices';
import { buildPoaInput, normalizeSelection } from '../poa/input';
import { financialTemplateV1 } from './v1';

function buildInput(context) {
  const { specialPowers, durable = true } = context.answers;
  return {
    ...buildPoaInput('poa_financial', context),
    specialPowers: normalizeSelection(SPECIAL_POWERS, specialPowers),
    durable,
  };
}

export const poaFinancialDefinition = {
  requiresState: true,
  validate: (context) => validatePoa('poa_financial', context, ['powers', 'effectiveCondition']),
  buildInput,
  listChanges: (previousInput, input) =>
    listPoaChanges(previousInput, input, ['specialPowers', 'durable']),
  templateVersion: '1',
  templates: { 1: financialTemplateV1 },
};
