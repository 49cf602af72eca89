import { createSelector } from '@reduxjs/toolkit';

import { formatHundredths, parseHundredths } from '../lib/hundredths';
import { selectAssets } from './recordSelectors';

const NO_SHARES = [];

/** Returns `[{currency, value}]`. Values in different currencies are never added together. */
export const selectAssetTotals = createSelector([selectAssets], (assets) => {
  const centsByCurrency = new Map();
  for (const { currency, estValue } of assets.filter((asset) => asset.estValue)) {
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + parseHundredths(estValue));
  }
  return [...centsByCurrency].map(([currency, cents]) => ({
    currency,
    value: formatHundredths(cents),
  }));
});

const selectAssetSharesByBeneficiaryId = createSelector([selectAssets], (assets) => {
  const sharesById = new Map();
  for (const asset of assets) {
    for (const { beneficiaryId, percent } of asset.allocations) {
      if (!sharesById.has(beneficiaryId)) sharesById.set(beneficiaryId, []);
      sharesById.get(beneficiaryId).push({ asset, percent });
    }
  }
  return sharesById;
});

/** Returns `[{asset, percent}]` for each asset in which the person has a share. */
export function selectAssetShares(state, beneficiaryId) {
  return selectAssetSharesByBeneficiaryId(state).get(beneficiaryId) ?? NO_SHARES;
}
