import { indexById } from '../../lib/collections';
import { identifyPeople } from '../shared/namesakes';
import { trimText } from '../shared/snapshot';
import { CHOICES_BY_TYPE, EFFECTIVE_CONDITIONS } from './choices';

/** Returns `selectedValues` in the order of `values`, so that tap order outdates nothing. */
export function normalizeSelection(values, selectedValues) {
  const selectedValueSet = new Set(selectedValues);
  return values.filter((value) => selectedValueSet.has(value));
}

export function normalizeChoice(values, value) {
  return values.includes(value) ? value : null;
}

/** Returns the living people whom the answers name as agent or alternate. */
export function listAppointedPeople({ answers, peopleById }) {
  return [answers.agentId, answers.alternateAgentId]
    .map((id) => peopleById.get(id))
    .filter((person) => person && !person.isDeceased);
}

/** Returns the facts that both powers print. */
export function buildPoaInput(type, context) {
  const { plan, answers } = context;
  const agentsById = indexById(identifyPeople(listAppointedPeople(context), plan));
  const agent = agentsById.get(answers.agentId) ?? null;
  const alternateAgent = agentsById.get(answers.alternateAgentId) ?? null;
  const effectiveCondition = normalizeChoice(EFFECTIVE_CONDITIONS, answers.effectiveCondition);
  return {
    legalName: plan.profile.legalName,
    region: plan.profile.region,
    agent,
    alternateAgent: alternateAgent === agent ? null : alternateAgent,
    powers: normalizeSelection(CHOICES_BY_TYPE[type].powers, answers.powers),
    effectiveCondition,
    effectiveDate: (effectiveCondition === 'on_date' && answers.effectiveDate) || null,
    instructions: trimText(answers.instructions),
  };
}
