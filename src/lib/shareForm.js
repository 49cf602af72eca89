import { z } from 'zod';

import {
  calculateEvenShares,
  FULL_SHARE,
  isAllocationComplete,
  parsePercentInput,
  sumShares,
} from './allocations';
import { percentSchema } from './fieldSchemas';
import { formatHundredths } from './hundredths';

// A form holds rows, `[{beneficiaryId, percent}]`, whose `percent` is the text as typed. Stored
// shares are valid rows, and a schema turns rows back into shares and keeps their other keys.

/** Accepts a total of at most 100%, as for an asset. */
export const partialSharesSchema = z
  .array(z.looseObject({ beneficiaryId: z.string(), percent: percentSchema }))
  .pipe(z.custom((shares) => sumShares(shares) <= FULL_SHARE, 'totalExceeded'));

/** Accepts only a complete total, as for the residue of a will. */
export const completeSharesSchema = partialSharesSchema.pipe(
  z.custom(isAllocationComplete, 'totalIncomplete'),
);

/** Returns the shares of the `rows` whose text is a valid percentage. */
export function parseValidShares(rows) {
  return rows
    .map((row) => ({ ...row, percent: parsePercentInput(row.percent).value }))
    .filter((share) => share.percent);
}

/** Returns the percentage that `rows` leave unassigned, or null when none remains. */
export function getUnassignedPercent(rows) {
  const shares = parseValidShares(rows);
  const remainder = FULL_SHARE - sumShares(shares);
  return remainder < 0 || isAllocationComplete(shares) ? null : formatHundredths(remainder);
}

export function splitRowsEvenly(rows) {
  const percents = calculateEvenShares(rows.length);
  return rows.map((row, index) => ({ ...row, percent: percents[index] }));
}

function isEvenSplit(rows) {
  const percents = calculateEvenShares(rows.length);
  return rows.every((row, index) => parsePercentInput(row.percent).value === percents[index]);
}

/** Keeps an even split even. Otherwise the new row takes the unassigned remainder, if any. */
export function appendShareRow(rows, beneficiaryId) {
  if (isEvenSplit(rows)) return splitRowsEvenly([...rows, { beneficiaryId }]);
  return [...rows, { beneficiaryId, percent: getUnassignedPercent(rows) ?? '' }];
}
