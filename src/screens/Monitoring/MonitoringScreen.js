import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectMonitor } from '../../redux/accountSlice';
import { requestSync } from '../../redux/sessionThunks';
import { selectSyncFailure } from '../../redux/syncSlice';
import { LoadStateCard } from './LoadStateCard';
import { MonitoringFrame } from './MonitoringFrame';
import { RunningView } from './RunningView';
import { SetupView } from './SetupView';
import { TriggeredView } from './TriggeredView';

const SYNC_ERRORS = {
  offline: { code: 'unreachable' },
  storage: { code: 'storage_failed' },
  unexpected: { code: 'unknown' },
};

export function MonitoringScreen() {
  const dispatch = useDispatch();
  const monitor = useSelector(selectMonitor);
  const syncFailure = useSelector(selectSyncFailure);

  // The socket reports a change of state, but not the passing of `currentTime`.
  useEffect(() => {
    dispatch(requestSync());
  }, [dispatch]);

  if (!monitor) {
    return (
      <MonitoringFrame>
        <LoadStateCard error={SYNC_ERRORS[syncFailure]} onRetry={() => dispatch(requestSync())} />
      </MonitoringFrame>
    );
  }
  if (monitor.state === 'off') return <SetupView monitor={monitor} />;
  if (monitor.state === 'triggered') return <TriggeredView monitor={monitor} />;
  return <RunningView monitor={monitor} />;
}
