import { RADIUS } from '../constants/theme';

/** Returns the style of a surface that is attached to the bottom of the screen. */
export function getBottomPanelStyle(colors) {
  return {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  };
}
