import { estatePlanDefinition } from './estatePlan';
import { poaFinancialDefinition } from './poaFinancial';
import { poaHealthcareDefinition } from './poaHealthcare';
import { willDefinition } from './will';

/**
 * A definition has:
 * - `requiresState`: whether the document is unavailable outside the 50 states and DC;
 * - `validate(context)`: its findings;
 * - `buildInput(context)`: its snapshot, for any plan, including a blocked one;
 * - `listChanges(previousInput, input)`: the differences between two snapshots;
 * - `templateVersion`: the version of new documents;
 * - `templates`: `{renderParts(input), buildSigningGuide(input)}` for every released version.
 */
const DEFINITIONS = {
  will: willDefinition,
  poa_financial: poaFinancialDefinition,
  poa_healthcare: poaHealthcareDefinition,
  estate_plan: estatePlanDefinition,
};

export function getDefinition(type) {
  const definition = DEFINITIONS[type];
  if (!definition) throw new RangeError(`Unknown document type "${type}"`);
  return definition;
}

export function getTemplate(type, templateVersion) {
  const template = getDefinition(type).templates[templateVersion];
  if (!template) {
    throw new RangeError(`Unknown templateVersion "${templateVersion}" for type "${type}"`);
  }
  return template;
}

export function hasTemplate(type, templateVersion) {
  return templateVersion in getDefinition(type).templates;
}
