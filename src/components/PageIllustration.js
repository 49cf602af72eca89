import Svg, { Path, Rect } from 'react-native-svg';

import { THEMES } from '../constants/theme';

const LINE_WIDTHS = [48, 48, 34, 48, 40];

/** A signed sheet of paper, which is white in both themes. */
export function PageIllustration({ width }) {
  const { colors } = THEMES.light;
  return (
    <Svg width={width} height={(width * 88) / 68} viewBox="0 0 68 88" aria-hidden>
      <Rect
        x={0.5}
        y={0.5}
        width={67}
        height={87}
        rx={6}
        fill={colors.paper}
        stroke={colors.glow}
      />
      <Rect x={18} y={11} width={32} height={4} rx={2} fill={colors.accent} />
      {LINE_WIDTHS.map((lineWidth, index) => (
        <Rect
          key={index}
          x={10}
          y={24 + index * 7}
          width={lineWidth}
          height={2.5}
          rx={1.25}
          fill={colors.glow}
        />
      ))}
      <Path
        d="M30 74c4-9 7-11 7-7s-3 8-1 8 4-6 6-6 0 5 2 5 4-4 6-4 3 3 8 2"
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
