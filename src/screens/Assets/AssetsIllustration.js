import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../../styles/theming';

/** A house and a tree above a bar of shares. */
export function AssetsIllustration() {
  const { colors, personColors } = useTheme();
  return (
    <Svg width={210} height={170} viewBox="0 0 210 170">
      <Circle cx={105} cy={85} r={80} fill={colors.accentTint} />
      <Circle cx={50} cy={40} r={13} fill={colors.brandLeaf} />
      <G fill={colors.surface} stroke={colors.accentBorder} strokeWidth={2} strokeLinejoin="round">
        <Rect x={120} y={34} width={13} height={30} rx={3} />
        <Path d="M60 72l42-37 42 37v56H60Z" />
      </G>
      <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M49 79l53-47 53 47" strokeWidth={8} />
        <Path d="M167 126v-18" strokeWidth={4} />
      </G>
      <Path d="M167 78c17 16 17 35 0 35s-17-19 0-35Z" fill={personColors[2]} />
      <Path d="M73 128V97a11 11 0 0 1 22 0v31Z" fill={colors.accent} />
      <Rect x={107} y={86} width={24} height={22} rx={5} fill={colors.accentBorder} />
      <Path d="M119 86v22M107 97h24" stroke={colors.surface} strokeWidth={2} />
      <Circle cx={102} cy={64} r={6} fill={colors.accentBorder} />
      <Rect
        x={20}
        y={124}
        width={170}
        height={32}
        rx={16}
        fill={colors.surface}
        stroke={colors.accentBorder}
        strokeWidth={2}
      />
      <Rect x={33} y={135} width={68} height={10} rx={5} fill={personColors[0]} />
      <Rect x={105} y={135} width={34} height={10} rx={5} fill={personColors[1]} />
      <Rect x={143} y={135} width={34} height={10} rx={5} fill={personColors[2]} />
    </Svg>
  );
}
