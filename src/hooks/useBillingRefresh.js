import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectUser } from '../redux/accountSlice';
import { refreshBilling } from '../redux/billingThunks';
import { selectSyncFailure } from '../redux/syncSlice';
import { useForegroundListener } from './useForegroundListener';

/** Refreshes billing at launch, at sign-in, on foreground and when the server is reachable again. */
export function useBillingRefresh() {
  const dispatch = useDispatch();
  const userId = useSelector((state) => selectUser(state)?.id);
  const syncFailure = useSelector(selectSyncFailure);

  useEffect(() => {
    dispatch(refreshBilling());
  }, [dispatch, userId, syncFailure]);

  useForegroundListener(() => dispatch(refreshBilling()));
}
