import { CHOICES_BY_TYPE, EFFECTIVE_CONDITIONS } from './choices';

/** Returns `selectedValues` in the order of `values`, so that tap order outdates nothing. */
export function normalizeSelection(values, selectedValues = []) {
  return values.filter((value) => selectedValues.includes(value));
}

export function normalizeChoice(values, value) {
  return values.includes(value) ? value : null;
}

export function toAgent({ id, fullName, relationship }) {
  return { id, fullName, relationship };
}

/** Returns the facts that both powers print. `mapAgent(person)` selects an agent's fields. */
export function buildPoaInput(type, { plan, answers, peopleById }, mapAgent) {
  const agent = peopleById.get(answers.agentId);
  const alternateAgent = peopleById.get(answers.alternateAgentId);
  const effectiveCondition = normalizeChoice(EFFECTIVE_CONDITIONS, answers.effectiveCondition);
  return {
    legalName: plan.profile.legalName,
    region: plan.profile.region,
    agent: agent ? mapAgent(agent) : null,
    alternateAgent: alternateAgent && alternateAgent !== agent ? mapAgent(alternateAgent) : null,
    powers: normalizeSelection(CHOICES_BY_TYPE[type].powers, answers.powers),
    effectiveCondition,
    effectiveDate: (effectiveCondition === 'on_date' && answers.effectiveDate) || null,
    instructions: answers.instructions?.trim() || null,
  };
}
