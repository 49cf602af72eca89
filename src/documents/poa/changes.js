import isEqual from 'fast-deep-equal';

import {
  createChange,
  listFieldChanges,
  listNameChanges,
  listRegionChanges,
} from '../shared/changes';

function listAgentChanges(role, previousAgent, agent) {
  if (isEqual(previousAgent, agent)) return [];
  if (!agent) return [createChange(`${role}.removed`, { name: previousAgent.fullName })];

  const params = { name: agent.fullName };
  if (previousAgent?.id !== agent.id) return [createChange(`${role}.appointed`, params)];
  return [
    ...listNameChanges(previousAgent.fullName, agent.fullName),
    ...listFieldChanges(previousAgent, agent, {
      keyPrefix: 'person',
      fields: ['relationship', 'phone'],
      params,
    }),
  ];
}

/** `extraFields` are the input fields that only one of the two powers has. */
export function listPoaChanges(previousInput, input, extraFields) {
  const hasSameCondition = previousInput.effectiveCondition === input.effectiveCondition;
  const startField = hasSameCondition ? 'effectiveDate' : 'effectiveCondition';
  return [
    ...listNameChanges(previousInput.legalName, input.legalName),
    ...listRegionChanges(previousInput.region, input.region),
    ...listAgentChanges('agent', previousInput.agent, input.agent),
    ...listAgentChanges('alternateAgent', previousInput.alternateAgent, input.alternateAgent),
    ...listFieldChanges(previousInput, input, {
      keyPrefix: 'field',
      fields: ['powers', startField, ...extraFields, 'instructions'],
    }),
  ];
}
