import { formatHundredths, parseHundredths, sumHundredths } from './hundredths';

/** 100%, in hundredths of a percent. */
export const FULL_SHARE = 10_000;
const COMPLETE_TOLERANCE = 1;

/** Returns the total of `shares` (`[{percent}]`) in hundredths of a percent. */
export function sumShares(shares) {
  return sumHundredths(shares.map((share) => share.percent));
}

export function isAllocationComplete(shares) {
  return Math.abs(sumShares(shares) - FULL_SHARE) <= COMPLETE_TOLERANCE;
}

export function calculateEvenShares(shareCount) {
  const evenShare = Math.floor(FULL_SHARE / shareCount);
  const remainder = FULL_SHARE - evenShare * shareCount;
  return Array.from({ length: shareCount }, (_, index) =>
    formatHundredths(index === 0 ? evenShare + remainder : evenShare),
  );
}

/** Formats a decimal string without trailing zeros: "62.50" becomes "62.5%". */
export function formatPercent(percent) {
  return `${Number(percent)}%`;
}

/** Parses typed text into `{value}`, a decimal string from 0.01 to 100, or `{errorCode}`. */
export function parsePercentInput(text) {
  const number = text.trim().replace(/\s*%$/, '').replace(',', '.');
  if (number === '') return { errorCode: 'percentRequired' };
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(number)) return { errorCode: 'percentInvalid' };
  if (Number(number) <= 0) return { errorCode: 'percentNotPositive' };
  if (/\.\d{3}/.test(number)) return { errorCode: 'tooManyDecimals' };
  if (Number(number) > 100) return { errorCode: 'percentTooLarge' };
  return { value: formatHundredths(parseHundredths(number)) };
}
