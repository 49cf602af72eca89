import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { selectMonitor } from '../../redux/accountSlice';
import { sendCheckIn } from '../../redux/monitorThunks';
import { useTheme } from '../../styles/theming';
import { Button, Notice, showToast } from '../ui';

// The primary button has the colors of the light theme's hero.
const BUTTON_VARIANTS = { light: 'hero', dark: 'primary' };

/** "I'm OK", for a HeroCard. It reports success only after the server has answered. */
export function CheckInButton() {
  const { t } = useTranslation('monitoring');
  const dispatch = useDispatch();
  const theme = useTheme();
  const { haptics } = useServices();
  const { nextDue } = useSelector(selectMonitor);
  // Any later check-in, from another device or an e-mail too, moves nextDue and clears the failure.
  const [failedNextDue, setFailedNextDue] = useState(null);
  const hasFailed = failedNextDue === nextDue;

  const [checkIn, isSending] = useAsyncAction(
    async () => {
      await dispatch(sendCheckIn());
      haptics.playSuccess();
      showToast(t('checkIn.succeeded'));
    },
    () => {
      haptics.playError();
      setFailedNextDue(nextDue);
    },
  );
  useAnnouncement(hasFailed && !isSending ? t('checkIn.failed.title') : null);

  return (
    <>
      {hasFailed && (
        <Notice
          role="alert"
          tone="danger"
          title={t('checkIn.failed.title')}
          message={t('checkIn.failed.message')}
        />
      )}
      <Button
        variant={BUTTON_VARIANTS[theme.name]}
        icon={hasFailed ? 'refresh' : 'hand-right'}
        label={hasFailed ? t('common:retry') : t('checkIn.action')}
        isLoading={isSending}
        onPress={checkIn}
      />
    </>
  );
}
