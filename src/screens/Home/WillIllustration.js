import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { Logo } from '../../components/Logo';
import { GradientFill, useIsWindowShort } from '../../components/ui';
import { RADIUS } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { createThemedStyles, useTheme } from '../../styles/theming';

const LINE = { strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' };

export function WillIllustration() {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsWindowShort();
  const size = isCompact ? 88 : 160;

  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={78} fill={colors.accentTint} />
        <Path
          d="M24 25l62-9 16 116-62 9c-6 1-11-3-12-9L15 37c-1-6 3-11 9-12Z"
          fill={colors.accentBorder}
          opacity={0.55}
        />
        <Rect
          x={40}
          y={13}
          width={96}
          height={126}
          rx={12}
          fill={colors.surface}
          stroke={colors.accentBorder}
          strokeWidth={1.5}
        />
        <Path d="M68 37h40" stroke={colors.accent} strokeWidth={6} {...LINE} />
        <Path
          d="M55 58h66M55 71h66M55 84h42"
          stroke={colors.accentBorder}
          strokeWidth={5}
          opacity={0.6}
          {...LINE}
        />
        <Path
          d="M55 118c5-14 10-16 9-8l-2 9c6-11 9-12 10-5s5 1 9-2 6 2 12 0"
          stroke={colors.accent}
          strokeWidth={2.5}
          {...LINE}
        />
      </Svg>
      {!isCompact && (
        <View style={[layout.center, styles.seal]}>
          <GradientFill name="hero" />
          <View>
            <Logo size={28} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  seal: {
    position: 'absolute',
    right: 2,
    bottom: 16,
    width: 50,
    height: 50,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    overflow: 'hidden',
  },
}));
