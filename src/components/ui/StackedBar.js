import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../styles/theming';
import { usePersonFill } from './usePersonFill';

function Segment({ percent, colorIndex, isFirst }) {
  const styles = useStyles();
  const fillStyle = usePersonFill(colorIndex);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <Animated.View style={[styles.segment, !isFirst && styles.separated, fillStyle, widthStyle]} />
  );
}

/** Draws `segments`, `[{key, percent, colorIndex}]`. Decorative: state the shares in text too. */
export function StackedBar({ segments }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {segments.map(({ key, percent, colorIndex }, index) => (
        <Segment key={key} percent={percent} colorIndex={colorIndex} isFirst={index === 0} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  segment: { flexShrink: 1 },
  separated: { borderLeftWidth: 2, borderLeftColor: colors.surface },
}));
