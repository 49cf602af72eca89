import { formatPercent, FULL_SHARE, sumShares } from '../../lib/allocations';
import { formatHundredths } from '../../lib/hundredths';

export function formatAssignedPercent(shares) {
  return formatPercent(formatHundredths(sumShares(shares)));
}

export function formatUnassignedPercent(shares) {
  return formatPercent(formatHundredths(FULL_SHARE - sumShares(shares)));
}
