import { formatMoney } from './money';

const SIGNIFICANT_DIGIT_COUNT = 3;

/** Formats an amount that derives from the planner's estimates, without cents. */
export function formatEstimate({ value, currency }) {
  return formatMoney(Number(value).toFixed(0), currency);
}

/** Formats an estimate with three significant digits: "$593,000" for 592592.60. */
export function formatRoundedEstimate({ value, currency }) {
  return formatEstimate({ value: Number(value).toPrecision(SIGNIFICANT_DIGIT_COUNT), currency });
}
