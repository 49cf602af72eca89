import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MonitorWarnings } from '../../components/monitoring/MonitorWarnings';
import { Notice } from '../../components/ui';
import { selectMonitor } from '../../redux/accountSlice';

export function MonitorNotices() {
  const { t } = useTranslation('monitoring');
  const navigation = useNavigation();
  const isTriggered = useSelector((state) => selectMonitor(state)?.state === 'triggered');
  const openMonitoring = () => navigation.navigate('Monitoring');
  if (!isTriggered) return <MonitorWarnings onFixVerifier={openMonitoring} />;

  return (
    <Notice
      tone="danger"
      title={t('warnings.triggered.title')}
      message={t('warnings.triggered.message')}
      actionLabel={t('warnings.triggered.action')}
      onPress={openMonitoring}
    />
  );
}
