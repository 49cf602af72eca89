import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '../styles/theming';
import { GradientFill } from './ui';

const GLOW_HEIGHT = 300;

/** `isBrand` selects the dark variant, on which text takes the `onHero` colors. */
export function Backdrop({ isBrand }) {
  const { colors } = useTheme();
  const glowColor = isBrand ? colors.brandGlow : colors.glow;
  const glowId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <GradientFill name={isBrand ? 'brand' : 'backdrop'} />
      <View>
        <Svg width="100%" height={GLOW_HEIGHT} viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={glowId} cx="55" cy="0" r="90" gradientUnits="userSpaceOnUse">
              <Stop offset="0" stopColor={glowColor} />
              <Stop offset="1" stopColor={glowColor} stopOpacity="0" />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${glowId})`} />
        </Svg>
      </View>
    </View>
  );
}
