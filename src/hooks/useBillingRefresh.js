import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectUser } from '../redux/accountSlice';
import { refreshBilling } from '../redux/billingThunks';
import { selectSyncFailure } from '../redux/syncSlice';

/** Refreshes billing at launch, at sign-in, on foreground and when the server is reachable again. */
export function useBillingRefresh() {
  const dispatch = useDispatch();
  const userId = useSelector((state) => selectUser(state)?.id);
  const syncFailure = useSelector(selectSyncFailure);

  useEffect(() => {
    dispatch(refreshBilling());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch(refreshBilling());
    });
    return () => subscription.remove();
  }, [dispatch, userId, syncFailure]);
}
