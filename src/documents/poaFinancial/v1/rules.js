import { EXECUTION_METHODS } from '../../poa/v1/executionMethods';
import STATE_RULES from './stateRules.json';

const DEFAULT_RULES = {
  title: 'Durable Power of Attorney',
  agentTitle: 'agent',
  witnessCount: 0,
  isAcceptanceRequired: false,
  allowsDelayedStart: true,
  allowsDelegation: true,
  officialText: null,
};

/** `region` is a state code or DC. docs/powers-of-attorney.md describes each field. */
export function getFinancialRules(region) {
  const stateRules = STATE_RULES[region];
  return { ...DEFAULT_RULES, ...stateRules, ...EXECUTION_METHODS[stateRules.execution] };
}
