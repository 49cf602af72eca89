import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { showToast } from '../components/ui';
import { selectProductStatus } from '../redux/billingSlice';
import { restorePurchases } from '../redux/billingThunks';
import { useAsyncAction } from './useAsyncAction';

/** Returns `[restorePurchases(), isRunning]`. A toast shows the result. */
export function useRestorePurchases() {
  const { t } = useTranslation('paywall');
  const dispatch = useDispatch();
  const productStatus = useSelector(selectProductStatus);

  return useAsyncAction(async () => {
    const entitlementStatus = await dispatch(restorePurchases());
    if (entitlementStatus === 'active') showToast(t('restoreResult.active'));
    else if (productStatus === 'unavailable') showToast(t('restoreResult.unavailable'), 'error');
    else showToast(t(`restoreResult.${entitlementStatus}`), 'error');
  });
}
