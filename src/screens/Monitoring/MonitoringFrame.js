import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Notice } from '../../components/ui';
import { formatShortDate } from '../../lib/dates';
import { selectMonitor } from '../../redux/accountSlice';
import { selectSyncFailure } from '../../redux/syncSlice';

export function MonitoringFrame({ trailing, footer, children }) {
  const { t } = useTranslation('monitoring');
  const monitor = useSelector(selectMonitor);
  const isOffline = useSelector(selectSyncFailure) === 'offline';

  return (
    <Screen header={<StackHeader title={t('title')} trailing={trailing} />} footer={footer}>
      {monitor && isOffline && (
        <Notice
          icon="time"
          message={t('offline', { date: formatShortDate(monitor.currentTime) })}
        />
      )}
      {children}
    </Screen>
  );
}
