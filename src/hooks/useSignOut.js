import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useDialog } from '../components/ui';
import { flushPendingItems, signOut } from '../redux/accountThunks';
import { useAsyncAction } from './useAsyncAction';

/** Returns `[requestSignOut, isBusy]`. It sends pending items, then asks for confirmation. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    return showDialog({
      icon: 'log-out',
      title: t('signOut.title'),
      message: t('signOut.message'),
      actions: [{ label: t('signOut.action') }],
    });
  }

  function confirmDiscard(count) {
    return showDialog({
      icon: 'cloud-offline',
      tone: 'danger',
      title: t('signOut.unsentTitle', { count }),
      message: t('signOut.unsentMessage', { count }),
      cancelLabel: t('signOut.stay'),
      actions: [{ label: t('signOut.discard'), variant: 'danger' }],
    });
  }

  const [requestSignOut, isRunning] = useAsyncAction(async () => {
    const pendingCount = await dispatch(flushPendingItems());
    setIsConfirming(true);
    const isConfirmed = await (pendingCount > 0 ? confirmDiscard(pendingCount) : confirmSignOut());
    setIsConfirming(false);
    if (isConfirmed) await dispatch(signOut());
  });

  return [requestSignOut, isRunning && !isConfirming];
}
