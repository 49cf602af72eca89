import { trimText } from '../shared/snapshot';
import { CHOICES_BY_TYPE, EFFECTIVE_CONDITIONS } from './choices';

/** Returns `selectedValues` in the order of `values`, so that tap order outdates nothing. */
export function normalizeSelection(values, selectedValues = []) {
  return values.filter((value) => selectedValues.includes(value));
}

export function normalizeChoice(values, value) {
  return values.includes(value) ? value : null;
}

export function selectAgentFields({ id, fullName, relationship }) {
  return { id, fullName, relationship };
}

function findLivingPerson(peopleById, id) {
  const person = peopleById.get(id);
  return person && !person.isDeceased ? person : null;
}

/** Returns the facts that both powers print. `selectFields(person)` selects an agent's fields. */
export function buildPoaInput(type, { plan, answers, peopleById }, selectFields) {
  const agent = findLivingPerson(peopleById, answers.agentId);
  const alternateAgent = findLivingPerson(peopleById, answers.alternateAgentId);
  const effectiveCondition = normalizeChoice(EFFECTIVE_CONDITIONS, answers.effectiveCondition);
  return {
    legalName: plan.profile.legalName,
    region: plan.profile.region,
    agent: agent ? selectFields(agent) : null,
    alternateAgent:
      alternateAgent && alternateAgent !== agent ? selectFields(alternateAgent) : null,
    powers: normalizeSelection(CHOICES_BY_TYPE[type].powers, answers.powers),
    effectiveCondition,
    effectiveDate: (effectiveCondition === 'on_date' && answers.effectiveDate) || null,
    instructions: trimText(answers.instructions),
  };
}
