import { Text as NativeText } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';
import { createThemedStyles } from '../../styles/theming';

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colors. */
export function Text({ variant = 'body', color, style, ...props }) {
  const colorStyles = useColorStyles();
  const colorName = color ?? (variant === 'secondary' ? 'secondaryText' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], colorStyles[colorName], style]}
      {...props}
    />
  );
}

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
