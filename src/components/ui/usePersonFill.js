import { useTheme } from '../../styles/theming';

/** Returns the background style of the person at `colorIndex`; the palette repeats. */
export function usePersonFill(colorIndex) {
  const { personColors } = useTheme();
  return { backgroundColor: personColors[colorIndex % personColors.length] };
}
