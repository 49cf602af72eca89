import { MAX_AMOUNT_INTEGER_DIGITS } from '../constants/limits';
import { formatHundredths, parseHundredths } from './hundredths';

// Each pattern captures the integer part, with its group separators, and the fraction digits.
const AMOUNT_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
  /^(\d*)(?:[.,](\d*))?$/,
];

// "1.250" is 1250 with a European group separator and 1.25 with a US decimal point.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/** Parses typed text into `{value}`, a decimal string or null for empty text, or `{errorCode}`. */
export function parseMoneyInput(text) {
  const number = text.replace(/[$€£¥₹]/g, '').trim();
  if (number === '') return { value: null };
  if (number.startsWith('-')) return { errorCode: 'amountNegative' };
  if (AMBIGUOUS_PATTERN.test(number)) return { errorCode: 'amountAmbiguous' };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(number)).find(Boolean);
  if (!match || !/\d/.test(number)) return { errorCode: 'amountInvalid' };

  const [, integerPart, fractionDigits = ''] = match;
  const integerDigits = integerPart.replace(/\D/g, '');
  if (fractionDigits.length > 2) return { errorCode: 'tooManyDecimals' };
  if (integerDigits.length > MAX_AMOUNT_INTEGER_DIGITS) return { errorCode: 'amountTooLarge' };
  return { value: formatHundredths(parseHundredths(`${integerDigits}.${fractionDigits}`)) };
}

// Constructing an Intl.NumberFormat crosses into native code on Hermes, so instances are reused.
const formatterCache = new Map();

function getFormatter(currency, fractionDigitCount) {
  const cacheKey = `${currency}:${fractionDigitCount}`;
  if (!formatterCache.has(cacheKey)) {
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    };
    formatterCache.set(cacheKey, new Intl.NumberFormat('en-US', options));
  }
  return formatterCache.get(cacheKey);
}

/** Formats a decimal string, with cents only when they are not zero: "$520,000", "$12.50". */
export function formatMoney(amount, currency = 'USD') {
  const hasCents = parseHundredths(amount) % 100 !== 0;
  return getFormatter(currency, hasCents ? 2 : 0).format(Number(amount));
}

/** Returns "$" for USD and "CA$" for CAD. Hermes lacks `formatToParts` on iOS. */
export function getCurrencySymbol(currency) {
  return formatMoney('0', currency).replace(/[\d\s]/g, '');
}

/** Formats valid typed text with group separators and no symbol, and returns other text as is. */
export function formatAmountInput(text) {
  const { value } = parseMoneyInput(text);
  return value ? formatMoney(value, 'USD').replace('$', '') : text;
}
