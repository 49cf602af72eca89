import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { refreshCurrentDate } from '../redux/deviceSlice';
import { requestSync, restoreSession } from '../redux/sessionThunks';
import { useServices } from './useServices';

/** Restores the session at launch, and syncs on foreground and on a change of connectivity. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const { network } = useServices();

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => network.onChange(() => dispatch(requestSync())), [dispatch, network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      dispatch(refreshCurrentDate());
      dispatch(requestSync());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
