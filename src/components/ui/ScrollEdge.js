import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../styles/theming';
import { GradientFill } from './GradientFill';

/** Returns `[isScrolled, handleScroll]`, for a ScrollEdge and the scroll view that follows it. */
export function useIsScrolled() {
  const [isScrolled, setIsScrolled] = useState(false);
  return [isScrolled, ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.xs)];
}

/** A line and shadow between a fixed header and the content scrolled under it. It has no height. */
export function ScrollEdge({ isVisible }) {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: 160 }),
  }));

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[styles.shadow, opacityStyle]}>
        <GradientFill name="scrollEdge" />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { zIndex: 1, pointerEvents: 'none' },
  shadow: {
    position: 'absolute',
    width: '100%',
    height: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.scrollEdge,
  },
}));
