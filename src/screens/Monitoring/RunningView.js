import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { MonitorWarnings } from '../../components/monitoring/MonitorWarnings';
import { Card, showToast, Switch, useDialog } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectCurrentDate } from '../../redux/deviceSlice';
import { disableMonitoring } from '../../redux/monitorThunks';
import { EmergencyNotice } from './EmergencyNotice';
import { MonitoringFrame } from './MonitoringFrame';
import { OutcomeCards } from './OutcomeCards';
import { PushWarning } from './PushWarning';
import { GraceControl, IntervalControl } from './ScheduleControls';
import { StatusCard } from './StatusCard';
import { VerifierSheet } from './VerifierSheet';
import { VerifiersCard } from './VerifiersCard';

function DisableSwitch() {
  const { t } = useTranslation('monitoring');
  const dispatch = useDispatch();
  const showDialog = useDialog();

  const [confirmDisable, isDisabling] = useAsyncAction(async () => {
    const isConfirmed = await showDialog({
      icon: 'power',
      tone: 'danger',
      title: t('disable.title'),
      message: t('disable.message'),
      cancelLabel: t('disable.cancel'),
      actions: [{ label: t('disable.action'), variant: 'danger' }],
    });
    if (!isConfirmed) return;
    await dispatch(disableMonitoring());
    showToast(t('disable.succeeded'));
  });

  return <Switch label={t('title')} value disabled={isDisabling} onChange={confirmDisable} />;
}

/** A monitor that is active, due, in its grace period or awaiting confirmation. */
export function RunningView({ monitor }) {
  const currentDate = useSelector(selectCurrentDate);
  const [editedVerifier, setEditedVerifier] = useState(null);

  return (
    <MonitoringFrame trailing={<DisableSwitch />}>
      <StatusCard monitor={monitor} currentDate={currentDate} />
      <MonitorWarnings onFixVerifier={setEditedVerifier} />
      <PushWarning />
      <IntervalControl monitor={monitor} />
      <OutcomeCards monitor={monitor} />
      <VerifiersCard monitor={monitor} onEditVerifier={setEditedVerifier} />
      <Card>
        <GraceControl monitor={monitor} />
      </Card>
      <EmergencyNotice />
      {editedVerifier && (
        <VerifierSheet verifier={editedVerifier} onClose={() => setEditedVerifier(null)} />
      )}
    </MonitoringFrame>
  );
}
