import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { SegmentedControl, showToast } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { GRACE_DAY_COUNTS, INTERVAL_DAY_COUNTS } from '../../lib/monitor';
import { saveSchedule } from '../../redux/monitorThunks';

function DayCountControl({ monitor, fieldName, dayCounts, ...props }) {
  const { t } = useTranslation('monitoring');
  const dispatch = useDispatch();
  const [pendingValue, setPendingValue] = useState(null);

  const [saveValue, isSaving] = useAsyncAction(async (value) => {
    if (value === monitor[fieldName]) return;
    setPendingValue(value);
    await dispatch(saveSchedule({ [fieldName]: value }));
    if (monitor.enabled) showToast(t('schedule.saved'));
  });

  return (
    <SegmentedControl
      options={dayCounts.map((count) => ({ value: count, label: t('schedule.days', { count }) }))}
      value={(isSaving && pendingValue) || monitor[fieldName]}
      onChange={saveValue}
      {...props}
    />
  );
}

export function IntervalControl({ monitor }) {
  const { t } = useTranslation('monitoring');
  return (
    <DayCountControl
      monitor={monitor}
      fieldName="intervalDays"
      dayCounts={INTERVAL_DAY_COUNTS}
      label={t('schedule.interval')}
    />
  );
}

export function GraceControl({ monitor }) {
  const { t } = useTranslation('monitoring');
  return (
    <DayCountControl
      monitor={monitor}
      fieldName="graceDays"
      dayCounts={GRACE_DAY_COUNTS}
      label={t('schedule.grace')}
      hint={t('schedule.graceHint')}
    />
  );
}
