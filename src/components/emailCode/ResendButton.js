import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { requestEmailCode } from '../../redux/signInThunks';
import { Button, showToast, Text } from '../ui';

// A new code voids the one that may still be on its way, and an address gets five an hour.
const COOLDOWN_SECONDS = 30;

export function ResendButton({ email, onCodeSent }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  const isCooldownActive = remainingSeconds > 0;

  useEffect(() => {
    if (!isCooldownActive) return undefined;
    // Counted from an end time, because timers pause while the user is in their mail app.
    const endTime = Date.now() + COOLDOWN_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((endTime - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isCooldownActive]);

  const [resendCode, isSending] = useAsyncAction(async () => {
    await dispatch(requestEmailCode(email));
    setRemainingSeconds(COOLDOWN_SECONDS);
    showToast(t('code.resent'));
    onCodeSent();
  });

  if (isCooldownActive) {
    return (
      <Text color="secondaryText" style={styles.countdown}>
        {t('code.resendIn', { count: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button variant="link" label={t('code.resend')} isLoading={isSending} onPress={resendCode} />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: 10, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
