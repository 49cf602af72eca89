import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { refreshCurrentDate } from '../redux/deviceSlice';
import { requestSync, restoreSession, suspendSession } from '../redux/sessionThunks';
import { useForegroundListener } from './useForegroundListener';
import { useServices } from './useServices';

// Polling, unlike a timer set for midnight, also follows a change of clock or time zone.
const DATE_POLL_INTERVAL_MS = 60_000;

/** Restores the session at launch, and keeps its data and the current date up to date. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const { network } = useServices();

  useEffect(() => {
    dispatch(restoreSession());
    // Android can destroy the activity and keep the process, which then mounts a second store.
    return () => {
      dispatch(suspendSession());
    };
  }, [dispatch]);

  useEffect(() => network.onChange(() => dispatch(requestSync())), [dispatch, network]);

  useEffect(() => {
    const timer = setInterval(() => dispatch(refreshCurrentDate()), DATE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  useForegroundListener(() => {
    dispatch(refreshCurrentDate());
    dispatch(requestSync());
  });
}
