import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, Card, HeroCard, showErrorToast, showToast, useDialog } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatVerifierNames } from '../../lib/monitor';
import { enableMonitoring } from '../../redux/monitorThunks';
import { layout } from '../../styles/layout';
import { EmergencyNotice } from './EmergencyNotice';
import { MonitoringFrame } from './MonitoringFrame';
import { OutcomeCards } from './OutcomeCards';
import { PrerequisitesCard } from './PrerequisitesCard';
import { PulseIllustration } from './PulseIllustration';
import { GraceControl, IntervalControl } from './ScheduleControls';
import { StateSummary } from './StateSummary';
import { VerifierSheet } from './VerifierSheet';
import { VerifiersCard } from './VerifiersCard';

function EnableButton({ monitor }) {
  const { t } = useTranslation('monitoring');
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const [missingPrerequisite] = monitor.missingPrerequisites;
  const newVerifiers = monitor.verifiers.filter((verifier) => !verifier.introductionStatus);

  async function handlePress() {
    if (missingPrerequisite) {
      showToast(t(`prerequisites.${missingPrerequisite}.error`), 'error');
      return;
    }
    await dispatch(enableMonitoring());
    if (newVerifiers.length === 0) {
      showToast(t('enable.succeeded'));
      return;
    }
    showDialog({
      icon: 'checkmark-circle',
      tone: 'success',
      title: t('enable.succeeded'),
      message: t('enable.introduction', { names: formatVerifierNames(newVerifiers) }),
      cancelLabel: t('enable.acknowledge'),
      actions: [],
    });
  }

  function handleError(error) {
    if (error.code === 'invalid_request') showToast(t('enable.verifierInvalid'), 'error');
    else showErrorToast(error);
  }

  const [requestEnable, isEnabling] = useAsyncAction(handlePress, handleError);
  return <Button label={t('enable.action')} isLoading={isEnabling} onPress={requestEnable} />;
}

export function SetupView({ monitor }) {
  const [editedVerifier, setEditedVerifier] = useState(null);

  return (
    <MonitoringFrame footer={<EnableButton monitor={monitor} />}>
      <HeroCard style={layout.formStack}>
        <StateSummary state={monitor.state} illustration={<PulseIllustration />} />
      </HeroCard>
      <PrerequisitesCard monitor={monitor} onEditVerifier={setEditedVerifier} />
      <EmergencyNotice />
      {monitor.verifiers.length > 0 && (
        <VerifiersCard monitor={monitor} onEditVerifier={setEditedVerifier} />
      )}
      <Card style={layout.formStack}>
        <IntervalControl monitor={monitor} />
        <GraceControl monitor={monitor} />
      </Card>
      <OutcomeCards monitor={monitor} />
      {editedVerifier && (
        <VerifierSheet verifier={editedVerifier} onClose={() => setEditedVerifier(null)} />
      )}
    </MonitoringFrame>
  );
}
