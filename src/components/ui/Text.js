import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';

import {
  MAX_FONT_SCALE,
  MAX_PINNED_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  TYPOGRAPHY,
} from '../../constants/theme';
import { createThemedStyles } from '../../styles/theming';

const TITLE_VARIANTS = ['display', 'headline'];

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size inside a header or footer, which must leave room for the content. */
export function PinnedTextProvider({ children }) {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colors. */
export function Text({ variant = 'body', color, maxFontSizeMultiplier, style, ...props }) {
  const colorStyles = useColorStyles();
  const variantMaxScale = TITLE_VARIANTS.includes(variant) ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE;
  const maxFontScale = Math.min(useContext(MaxFontScaleContext), variantMaxScale);
  const colorName = color ?? (variant === 'secondary' ? 'secondaryText' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxFontScale}
      style={[TYPOGRAPHY[variant], colorStyles[colorName], style]}
      {...props}
    />
  );
}

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
