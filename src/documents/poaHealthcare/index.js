import { listPoaChanges } from '../poa/changes';
import { validatePoa } from '../poa/checks';
import { ORGAN_DONATION_CHOICES, TREATMENT_CHOICES } from '../poa/choices';
import { buildPoaInput, normalizeChoice } from '../poa/input';
import { healthcareTemplateV1 } from './v1';

const INITIALED_FIELDS = ['lifeSupport', 'artificialNutrition', 'organDonation'];

// A hospital must be able to reach the agent. A financial power may be recorded publicly, so it
// prints no phone number.
function addPhone(agent, { peopleById }) {
  return agent && { ...agent, phone: peopleById.get(agent.id).phone ?? null };
}

function buildInput(context) {
  const { plan, answers } = context;
  const input = buildPoaInput('poa_healthcare', context);
  return {
    ...input,
    agent: addPhone(input.agent, context),
    alternateAgent: addPhone(input.alternateAgent, context),
    dob: plan.profile.dob,
    lifeSupport: normalizeChoice(TREATMENT_CHOICES, answers.lifeSupport),
    artificialNutrition: normalizeChoice(TREATMENT_CHOICES, answers.artificialNutrition),
    organDonation: normalizeChoice(ORGAN_DONATION_CHOICES, answers.organDonation),
  };
}

export const poaHealthcareDefinition = {
  requiresState: true,
  validate: (context) =>
    validatePoa('poa_healthcare', context, ['powers', 'effectiveCondition', ...INITIALED_FIELDS]),
  buildInput,
  listChanges: (previousInput, input) =>
    listPoaChanges(previousInput, input, ['dob', ...INITIALED_FIELDS]),
  templateVersion: '1',
  templates: { 1: healthcareTemplateV1 },
};
