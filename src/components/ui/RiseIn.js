import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const RISE_DISTANCE = 12;

/** Fades and raises its content on mount. Reanimated skips the animation under Reduce Motion. */
export function RiseIn({ style, ...props }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: 240 }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
