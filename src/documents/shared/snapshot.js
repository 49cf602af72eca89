import { parseHundredths } from '../../lib/hundredths';
import { compareText } from './people';

/** Returns null for blank or absent `text`, so that the two produce the same snapshot. */
export function trimText(text) {
  return text?.trim() || null;
}

export function compareAssets(first, second) {
  return compareText(first.name, second.name) || compareText(first.id, second.id);
}

/**
 * Returns `encodeShares(shares, field)`, which converts each share to `[personIndex, hundredths]`
 * and omits the people absent from `indexesById`. `field` is percent or amount. Indexes in place of
 * ids keep 500 assets with 100 allocations each under the record size limit.
 */
export function createSharesEncoder(indexesById) {
  return (shares = [], field = 'percent') =>
    shares
      .filter((share) => indexesById.has(share.beneficiaryId))
      .map((share) => [indexesById.get(share.beneficiaryId), parseHundredths(share[field])])
      .sort(([index, size], [otherIndex, otherSize]) => otherSize - size || index - otherIndex);
}
