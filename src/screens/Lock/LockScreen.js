import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { CenteredScreen } from '../../components/CenteredScreen';
import { LogoRings } from '../../components/LogoRings';
import { Button, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { selectIsPromptDue } from '../../redux/lockSlice';
import { unlockApp } from '../../redux/lockThunks';
import { layout } from '../../styles/layout';

export function LockScreen() {
  const { t } = useTranslation('lock');
  const dispatch = useDispatch();
  const { systemUi } = useServices();
  const isPromptDue = useSelector(selectIsPromptDue);
  const [hasFailed, setHasFailed] = useState(false);

  const [requestUnlock] = useAsyncAction(
    async () => setHasFailed((await dispatch(unlockApp(t('unlockPrompt')))) === 'failed'),
    () => setHasFailed(true),
  );
  const handlePromptDue = useEffectEvent(requestUnlock);

  useEffect(() => {
    if (isPromptDue) handlePromptDue();
  }, [isPromptDue]);

  // useAnnouncement is silent while the app is locked.
  useEffect(() => {
    if (hasFailed) AccessibilityInfo.announceForAccessibility(t('failed'));
  }, [hasFailed, t]);

  // The keyboard and Android's back button would otherwise act on the hidden screen.
  useEffect(() => {
    Keyboard.dismiss();
    return systemUi.exitOnBackPress();
  }, [systemUi]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <CenteredScreen isBrand>
        <View style={[layout.center, styles.content]}>
          <LogoRings />
          <Text role="heading" variant="display" color="onHero" style={layout.centerText}>
            {t('title')}
          </Text>
          <Text color="onHeroSecondary" style={layout.centerText}>
            {hasFailed ? t('failed') : t('message')}
          </Text>
        </View>
        <Button variant="hero" icon="lock-open" label={t('unlock')} onPress={requestUnlock} />
      </CenteredScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
