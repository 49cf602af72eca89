import { LinearGradient } from 'expo-linear-gradient';

import { RADIUS } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../styles/theming';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The one gradient card of a screen. Its text takes the `onHero` colors. */
export function HeroCard({ style, children }) {
  const styles = useStyles();
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients.hero}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.hero, style]}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { padding: 20, borderRadius: RADIUS.hero, borderWidth: 1, borderColor: colors.heroBorder },
}));
