import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isMonitorRunning } from '../../lib/monitor';
import { getFirstName } from '../../lib/names';
import { selectMonitor } from '../../redux/accountSlice';
import { Notice } from '../ui';

/** What would keep a running monitor from reaching anyone. Calls `onFixVerifier(verifier)`. */
export function MonitorWarnings({ onFixVerifier }) {
  const { t } = useTranslation('monitoring');
  const navigation = useNavigation();
  const monitor = useSelector(selectMonitor);
  if (!isMonitorRunning(monitor)) return null;

  const unreachableVerifiers = monitor.verifiers.filter(
    ({ email, introductionStatus }) =>
      introductionStatus === 'failed' || (!email && !monitor.smsAvailable),
  );
  const openPreviews = () => navigation.navigate('NoticePreviews');

  return (
    <>
      {monitor.missingPrerequisites.includes('beneficiary') && (
        <Notice
          title={t('warnings.noRecipient.title')}
          message={t('warnings.noRecipient.message')}
          actionLabel={t('common:fix')}
          onPress={openPreviews}
        />
      )}
      {unreachableVerifiers.map((verifier) => (
        <Notice
          key={verifier.id}
          tone="danger"
          title={t('warnings.unreachable.title', { name: getFirstName(verifier.name) })}
          message={t('warnings.unreachable.message')}
          actionLabel={t('common:fix')}
          onPress={() => onFixVerifier(verifier)}
        />
      ))}
    </>
  );
}
