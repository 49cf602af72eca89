import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { isMonitorRunning, listReminderTimes } from '../lib/monitor';
import { selectMonitor } from '../redux/accountSlice';
import { selectPushPermission } from '../redux/deviceSlice';
import { registerDevice } from '../redux/pushThunks';
import { selectNotificationPreferences } from '../redux/recordSelectors';
import { selectSessionStatus } from '../redux/sessionSlice';
import { requestSync } from '../redux/sessionThunks';
import { selectSyncFailure } from '../redux/syncSlice';
import { useForegroundListener } from './useForegroundListener';
import { useServices } from './useServices';

const selectIsMonitorRunning = (state) =>
  selectSessionStatus(state) === 'signedIn' && isMonitorRunning(selectMonitor(state));

function useDeviceRegistration() {
  const dispatch = useDispatch();
  const isRunning = useSelector(selectIsMonitorRunning);
  const pushPermission = useSelector(selectPushPermission);
  const syncFailure = useSelector(selectSyncFailure);

  // A failed registration is repeated on foreground and when syncFailure clears.
  const attemptRegistration = useCallback(() => {
    if (isRunning) Promise.allSettled([dispatch(registerDevice())]);
  }, [dispatch, isRunning]);

  useEffect(attemptRegistration, [attemptRegistration, pushPermission, syncFailure]);
  useForegroundListener(attemptRegistration);
}

function useLocalReminders() {
  const { t } = useTranslation('monitoring');
  const { clock, push } = useServices();
  const isSessionKnown = ['signedIn', 'signedOut'].includes(useSelector(selectSessionStatus));
  const { nextDue, graceDays } = useSelector(selectMonitor) ?? {};
  const pushPermission = useSelector(selectPushPermission);
  const shouldRemind = useSelector(
    (state) => selectIsMonitorRunning(state) && selectNotificationPreferences(state).push,
  );

  useEffect(() => {
    if (!isSessionKnown) return;
    const reminders = {
      times: shouldRemind ? listReminderTimes({ nextDue, graceDays }, clock.getTime()) : [],
      channelName: t('reminder.channelName'),
      title: t('reminder.title'),
      body: t('reminder.body'),
    };
    // iOS can reject this without permission. A change of pushPermission repeats it.
    Promise.allSettled([push.replaceReminders(reminders)]);
  }, [clock, graceDays, isSessionKnown, nextDue, push, pushPermission, shouldRemind, t]);
}

/** Keeps the device's registration and its local reminders consistent with the monitor. */
export function useReminders() {
  const dispatch = useDispatch();
  const { push } = useServices();
  useDeviceRegistration();
  useLocalReminders();

  useEffect(() => push.onMessage(() => dispatch(requestSync())), [dispatch, push]);
}
