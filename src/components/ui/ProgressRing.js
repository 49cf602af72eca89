import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { layout } from '../../styles/layout';
import { useTheme } from '../../styles/theming';
import { Text } from './Text';

const SIZE = 88;
const STROKE_WIDTH = 8;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring for a HeroCard, filled to `fraction` (0 to 1), around `value` and `caption`. */
export function ProgressRing({ fraction, value, caption, label }) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withTiming(fraction, { duration: 600 }));
  }, [fraction, progress]);

  return (
    <View accessible role="img" aria-label={label} style={[layout.center, styles.ring]}>
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.heroTrack} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.heroAccent}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="headline" color="onHero" maxFontSizeMultiplier={1}>
        {value}
      </Text>
      <Text
        variant="badge"
        color="onHeroSecondary"
        maxFontSizeMultiplier={1}
        style={styles.caption}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { marginTop: -4, fontWeight: '500' },
});
