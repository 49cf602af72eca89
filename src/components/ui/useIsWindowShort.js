import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 740;

/** Whether a full-size illustration would push a screen's main action out of view. */
export function useIsWindowShort() {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT;
}
