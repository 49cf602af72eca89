import { useTheme } from '../../styles/theming';

/** Returns the background style of the person at `colorIndex`, or gray when it is undefined. */
export function usePersonFill(colorIndex) {
  const { colors, personColors } = useTheme();
  if (colorIndex === undefined) return { backgroundColor: colors.outline };
  return { backgroundColor: personColors[colorIndex % personColors.length] };
}
