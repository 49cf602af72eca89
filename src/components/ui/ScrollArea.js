import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';

const ScrollAreaContext = createContext(null);

/** Returns `scrollToView(view)` of the enclosing ScrollArea, or null outside one. */
export function useScrollToView() {
  return useContext(ScrollAreaContext);
}

/** Scrolls its content, and keeps the focused input above the keyboard and `footerHeight`. */
export function ScrollArea({ footerHeight = 0, contentStyle, children, ...props }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToView(view) {
    view.measureLayout(contentRef.current, (left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - SPACING.xl, 0) }),
    );
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollAreaContext value={scrollToView}>{children}</ScrollAreaContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
