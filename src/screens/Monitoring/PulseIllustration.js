import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../../styles/theming';

const LINE = { strokeWidth: 2.5, strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' };

/** A pulse that leads to a sealed letter, for a HeroCard. */
export function PulseIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={160} height={48} viewBox="0 0 160 48">
        <Path
          d="M2 26h14l5-8 6 14 5-6h10l7-20 10 36 7-16h16"
          stroke={colors.heroAccent}
          {...LINE}
        />
        <Rect
          x={92}
          y={2}
          width={66}
          height={44}
          rx={9}
          stroke={colors.onHero}
          {...LINE}
          fill={colors.heroTrack}
        />
        <Path d="M96 6l29 21 29-21" stroke={colors.onHero} {...LINE} />
        <Circle cx={125} cy={26} r={10} fill={colors.brandLeaf} />
        <Path
          d="M125 31.5c-8-5-6-10.5-2.5-10 1.2.2 2 1 2.5 2 .5-1 1.3-1.8 2.5-2 3.5-.5 5.5 5-2.5 10Z"
          fill={colors.onHero}
        />
      </Svg>
    </View>
  );
}
