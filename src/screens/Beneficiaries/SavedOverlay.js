import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';

import { Card, RiseIn } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { createThemedStyles, useTheme } from '../../styles/theming';

const CHECK_PATH = 'M29 52l14 14 28-30';
const CHECK_PATH_LENGTH = 62;
const DRAW_DURATION_MS = 450;
const DISPLAY_DURATION_MS = 900;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Covers the saved form with a check mark that draws itself, then calls `onFinish`. */
export function SavedOverlay({ onFinish }) {
  const { t } = useTranslation('beneficiaries');
  const styles = useStyles();
  const { colors } = useTheme();
  const undrawnLength = useSharedValue(CHECK_PATH_LENGTH);
  const pathProps = useAnimatedProps(() => ({ strokeDashoffset: undrawnLength.get() }));

  useEffect(() => {
    undrawnLength.set(withTiming(0, { duration: DRAW_DURATION_MS }));
  }, [undrawnLength]);

  useEffect(() => {
    const timer = setTimeout(onFinish, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onFinish]);

  return (
    <View style={[StyleSheet.absoluteFill, layout.center, styles.scrim]}>
      <RiseIn>
        <Card accessible role="img" aria-label={t('detailsSaved')} style={styles.card}>
          <Svg width={112} height={112} viewBox="0 0 100 100">
            <Circle cx={50} cy={50} r={50} fill={colors.successTint} />
            <AnimatedPath
              d={CHECK_PATH}
              fill="none"
              stroke={colors.success}
              strokeWidth={8}
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeDasharray={CHECK_PATH_LENGTH}
              animatedProps={pathProps}
            />
          </Svg>
        </Card>
      </RiseIn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  card: { padding: SPACING.xl, borderRadius: RADIUS.sheet },
}));
