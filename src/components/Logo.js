import { Path, Svg } from 'react-native-svg';

import { useTheme } from '../styles/theming';

/** The seedling mark, for a dark or colored background. */
export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d="M47 60C24 62 10 48 9 27c23-1 38 11 38 33Z" fill={colors.brandLeaf} />
      <Path d="M51 53C50 27 66 12 92 13c0 25-15 41-41 40Z" fill={colors.onHero} />
      <Path
        d="M50 88V60c0-8 3-13 9-19"
        stroke={colors.onHero}
        strokeWidth={6}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}
