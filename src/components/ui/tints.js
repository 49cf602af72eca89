import { createThemedStyles } from '../../styles/theming';

const TONES = ['accent', 'success', 'warning', 'danger', 'neutral'];

/** Returns the tinted background style of each tone. */
export const useTintStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(TONES.map((tone) => [tone, { backgroundColor: colors[`${tone}Tint`] }])),
);
