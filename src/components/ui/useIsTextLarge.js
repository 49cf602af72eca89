import { useWindowDimensions } from 'react-native';

// In points at normal text size. Below it, a long word no longer fits beside an icon tile.
const MIN_SCALED_WIDTH = 260;

/** Whether the user's text size leaves no room for decoration beside a line of text. */
export function useIsTextLarge() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
