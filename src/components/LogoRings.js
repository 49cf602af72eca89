import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { layout } from '../styles/layout';
import { useTheme } from '../styles/theming';
import { Logo } from './Logo';
import { useIsWindowShort } from './ui';

const RINGS = [
  { radius: 99, fillOpacity: 0.03, strokeOpacity: 0.12 },
  { radius: 82, fillOpacity: 0.03, strokeOpacity: 0.15 },
  { radius: 65, fillOpacity: 0.04, strokeOpacity: 0.18 },
  { radius: 48, fillOpacity: 0.1, strokeOpacity: 0.26 },
];

/** The logo inside a tree's growth rings, for the brand backdrop. It is compact on a short phone. */
export function LogoRings() {
  const { colors } = useTheme();
  const size = useIsWindowShort() ? 112 : 208;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        {RINGS.map(({ radius, ...opacities }) => (
          <Circle
            key={radius}
            r={radius}
            fill={colors.heroAccent}
            stroke={colors.heroAccent}
            {...opacities}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.center]}>
        <Logo size={size * 0.27} />
      </View>
    </View>
  );
}
