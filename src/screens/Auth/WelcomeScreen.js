import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '../../components/Backdrop';
import { LogoRings } from '../../components/LogoRings';
import { RiseIn, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { getBottomPanelStyle } from '../../styles/bottomPanel';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { SignInOptions } from './SignInOptions';
import { WelcomeFooter } from './WelcomeFooter';

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const screenInsetStyle = { paddingTop: insets.top };
  const panelInsetStyle = { paddingBottom: insets.bottom };

  return (
    <View style={[layout.fill, screenInsetStyle]}>
      {isFocused && <StatusBar style="light" />}
      <Backdrop isBrand />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <RiseIn style={[layout.center, styles.brand]}>
          <LogoRings />
          <Text role="heading" color="onHero" maxFontSizeMultiplier={1.2} style={styles.appName}>
            {t('common:appName')}
          </Text>
          <Text color="onHeroSecondary" style={layout.centerText}>
            {t('welcome.tagline')}
          </Text>
        </RiseIn>
        <View style={[layout.column, styles.panel, panelInsetStyle]}>
          <SignInOptions />
          <WelcomeFooter />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  brand: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
  appName: {
    marginTop: SPACING.sm,
    fontSize: 38,
    lineHeight: 48,
    fontWeight: '800',
    letterSpacing: -1,
  },
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
    ...getBottomPanelStyle(colors),
  },
}));
