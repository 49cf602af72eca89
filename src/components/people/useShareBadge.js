import { useTranslation } from 'react-i18next';

import { formatPercent, FULL_SHARE, isAllocationComplete, sumShares } from '../../lib/allocations';
import { formatHundredths } from '../../lib/hundredths';

/** Returns the `tone` and `label` of the Badge that states the total of `shares`. */
export function useShareBadge(shares) {
  const { t } = useTranslation('people');
  const totalHundredths = sumShares(shares);
  const total = formatPercent(formatHundredths(totalHundredths));

  if (totalHundredths > FULL_SHARE)
    return { tone: 'danger', label: t('shares.exceeded', { total }) };
  if (isAllocationComplete(shares)) return { tone: 'success', label: t('shares.complete') };
  return { tone: 'warning', label: t('shares.incomplete', { total }) };
}
