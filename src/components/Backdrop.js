import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '../styles/theming';
import { GradientFill } from './ui';

const GLOW_HEIGHT = 300;

export function Backdrop() {
  const { colors } = useTheme();
  const glowId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <GradientFill name="backdrop" />
      <View>
        <Svg width="100%" height={GLOW_HEIGHT} viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={glowId} cx="55" cy="0" r="90" gradientUnits="userSpaceOnUse">
              <Stop offset="0" stopColor={colors.glow} />
              <Stop offset="1" stopColor={colors.glow} stopOpacity="0" />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${glowId})`} />
        </Svg>
      </View>
    </View>
  );
}
