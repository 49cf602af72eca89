import { Circle, G, Path, Svg } from 'react-native-svg';

import { useTheme } from '../../styles/theming';

// Each figure is drawn around the middle of its base.
const FIGURE_TRANSFORMS = [
  'translate(70 140)',
  'translate(141 140) scale(0.93)',
  'translate(106 152) scale(0.7)',
];

/** Two adults and a child under a heart. */
export function BeneficiariesIllustration() {
  const { colors, personColors } = useTheme();
  return (
    <Svg width={210} height={170} viewBox="0 0 210 170">
      <Circle cx={105} cy={85} r={80} fill={colors.accentTint} />
      {FIGURE_TRANSFORMS.map((transform, index) => (
        <G
          key={transform}
          transform={transform}
          fill={personColors[index]}
          stroke={colors.surface}
          strokeWidth={4}
        >
          <Circle cy={-68} r={19} />
          <Path d="M-35-10a35 35 0 0 1 70 0q0 10-10 10h-50q-10 0-10-10Z" />
        </G>
      ))}
      <Path
        d="M106 52C90 42 87 35 88 29c2-10 14-11 18-2 4-9 16-8 18 2 1 6-2 13-18 23Z"
        fill={colors.brandLeaf}
      />
    </Svg>
  );
}
