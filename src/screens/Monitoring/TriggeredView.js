import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { PersonAvatar } from '../../components/PersonAvatar';
import {
  Button,
  Card,
  HeroCard,
  RowContent,
  showToast,
  Text,
  useDialog,
} from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatLongDate, formatShortDate } from '../../lib/dates';
import { cancelUnsentNotices } from '../../redux/monitorThunks';
import { layout } from '../../styles/layout';
import { MonitoringFrame } from './MonitoringFrame';
import { StateSummary } from './StateSummary';
import { TitledCard } from './TitledCard';

// An operator can requeue a failed notice, so it counts as unsent.
const UNSENT_STATUSES = ['queued', 'failed'];
const STATUS_COLORS = {
  sent: 'text',
  queued: 'warning',
  failed: 'danger',
  cancelled: 'secondaryText',
};

function CancelNoticesButton({ count }) {
  const { t } = useTranslation('monitoring');
  const dispatch = useDispatch();
  const showDialog = useDialog();

  const [submitCancellation, isCancelling] = useAsyncAction(async () => {
    await dispatch(cancelUnsentNotices());
    showToast(t('cancelNotices.succeeded'));
  });

  async function requestCancellation() {
    const isConfirmed = await showDialog({
      icon: 'mail-unread',
      tone: 'danger',
      title: t('cancelNotices.title', { count }),
      message: t('cancelNotices.message', { count }),
      cancelLabel: t('cancelNotices.cancel'),
      actions: [{ label: t('cancelNotices.confirm'), variant: 'danger' }],
    });
    if (isConfirmed) await submitCancellation();
  }

  return (
    <Button
      variant="danger"
      label={t('cancelNotices.action', { count })}
      isLoading={isCancelling}
      onPress={requestCancellation}
    />
  );
}

function LogRow({ entry: { beneficiaryId, beneficiaryName, channel, status, sentAt } }) {
  const { t } = useTranslation('monitoring');
  return (
    <RowContent
      leading={<PersonAvatar beneficiary={{ id: beneficiaryId, fullName: beneficiaryName }} />}
      title={beneficiaryName}
    >
      <Text variant="label" color={STATUS_COLORS[status]}>
        {t(`log.status.${status}`, { context: channel, date: sentAt && formatShortDate(sentAt) })}
      </Text>
    </RowContent>
  );
}

export function TriggeredView({ monitor: { state, confirmedBy, triggeredAt, notificationLog } }) {
  const { t } = useTranslation('monitoring');
  const unsentCount = notificationLog.filter(({ status }) =>
    UNSENT_STATUSES.includes(status),
  ).length;

  return (
    <MonitoringFrame footer={unsentCount > 0 && <CancelNoticesButton count={unsentCount} />}>
      <HeroCard style={layout.formStack}>
        <StateSummary
          state={state}
          params={{ name: confirmedBy, date: formatLongDate(triggeredAt) }}
        />
      </HeroCard>
      <TitledCard
        title={t('log.title')}
        message={t('log.message', { count: notificationLog.length })}
      >
        {notificationLog.map((entry) => (
          <LogRow key={entry.id} entry={entry} />
        ))}
      </TitledCard>
      <Card>
        <RowContent
          icon="document-text"
          title={t('planUnchanged.title')}
          subtitle={t('planUnchanged.message')}
        />
      </Card>
    </MonitoringFrame>
  );
}
