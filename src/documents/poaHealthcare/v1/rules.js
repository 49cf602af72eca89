import { EXECUTION_METHODS } from '../../poa/v1/executionMethods';
import STATE_RULES from './stateRules.json';

const DEFAULT_RULES = {
  subtitle: null,
  witnessCount: 2,
  isAcceptanceRequired: false,
  allowsEarlyStart: false,
  officialText: null,
};

/** `region` is a state code or DC. docs/powers-of-attorney.md describes each field. */
export function getHealthcareRules(region) {
  const stateRules = STATE_RULES[region];
  return { ...DEFAULT_RULES, ...stateRules, ...EXECUTION_METHODS[stateRules.execution] };
}
