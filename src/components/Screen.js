import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { getBottomPanelStyle } from '../styles/bottomPanel';
import { layout } from '../styles/layout';
import { createThemedStyles } from '../styles/theming';
import { Backdrop } from './Backdrop';
import { SyncBanner } from './SyncBanner';
import { PinnedTextProvider, RiseIn, ScrollArea } from './ui';

/**
 * The frame of every screen: backdrop, safe areas, offline banner, a fixed `header`, and a `footer`
 * pinned above the keyboard. Children scroll unless `isScrollable` is false, as for a list.
 */
export function Screen({ header, footer, isScrollable = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollAreaRef = useRef(null);
  useScrollToTop(scrollAreaRef);

  const insetStyle = {
    paddingTop: Math.max(insets.top, SPACING.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const contentInsetStyle = { paddingBottom: hasTabBar || footer ? 0 : insets.bottom };
  const footerInsetStyle = { paddingBottom: insets.bottom + SPACING.md };

  return (
    <View style={[layout.fill, insetStyle]}>
      <Backdrop />
      <View style={[layout.fill, layout.column]}>
        <PinnedTextProvider>
          <SyncBanner />
          {header}
        </PinnedTextProvider>
        {isScrollable ? (
          <ScrollArea
            ref={scrollAreaRef}
            footerHeight={footerHeight}
            contentStyle={contentInsetStyle}
          >
            <RiseIn style={[layout.scrollContent, layout.stack]}>{children}</RiseIn>
          </ScrollArea>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
            style={[styles.footer, footerInsetStyle]}
          >
            <PinnedTextProvider>{footer}</PinnedTextProvider>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: 14,
    ...getBottomPanelStyle(colors),
    boxShadow: shadows.raised,
  },
}));
