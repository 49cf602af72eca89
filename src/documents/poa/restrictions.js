import { STATE_NAMES } from '../../constants/regions';
import { getFinancialRules } from '../poaFinancial/v1/rules';
import { getHealthcareRules } from '../poaHealthcare/v1/rules';
import { CHOICES_BY_TYPE } from './choices';

function listFinancialRestrictions(region, answers) {
  const { allowsDelayedStart, allowsDelegation } = getFinancialRules(region);
  const startsOnIncapacity = allowsDelayedStart && answers.effectiveCondition === 'on_incapacity';
  return [
    !allowsDelegation && { field: 'specialPowers', values: ['delegation'], reason: 'delegation' },
    !allowsDelayedStart && {
      field: 'effectiveCondition',
      values: ['on_date', 'on_incapacity'],
      reason: 'delayed_start',
    },
    startsOnIncapacity && { field: 'durable', values: [false], reason: 'springing_nondurable' },
  ];
}

function listHealthcareRestrictions(region) {
  return [
    !getHealthcareRules(region).allowsEarlyStart && {
      field: 'effectiveCondition',
      values: ['immediately', 'on_date'],
      reason: 'early_start',
    },
    { field: 'durable', values: [false], reason: 'healthcare_nondurable' },
  ];
}

/** Returns `[{field, values, reason}]`: the forbidden `values` of each restricted answer. */
export function listRestrictions(type, region, answers) {
  const restrictions =
    type === 'poa_financial'
      ? listFinancialRestrictions(region, answers)
      : listHealthcareRestrictions(region);
  return restrictions.filter(Boolean);
}

/**
 * Returns `{values, reason}` for the answer `field` in `region`, a state code or DC. `reason` is
 * null when `values` is complete, and otherwise `{textKey, params}` for why a value is missing.
 */
export function getAllowedChoices(type, field, region, answers = {}) {
  const values = CHOICES_BY_TYPE[type][field];
  const restriction = listRestrictions(type, region, answers).find((item) => item.field === field);
  if (!restriction) return { values, reason: null };
  return {
    values: values.filter((value) => !restriction.values.includes(value)),
    reason: {
      textKey: `findings:option_not_allowed.${restriction.reason}.message`,
      params: { state: STATE_NAMES[region] },
    },
  };
}
