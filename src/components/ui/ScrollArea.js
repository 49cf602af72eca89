import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';
import { ScrollEdge, useIsScrolled } from './ScrollEdge';

const ScrollAreaContext = createContext(null);

/** Returns `scrollToView(view)` of the enclosing ScrollArea, or null outside one. */
export function useScrollToView() {
  return useContext(ScrollAreaContext);
}

/** Scrolls its content, and keeps the focused input above the keyboard and `footerHeight`. */
export function ScrollArea({ ref, footerHeight = 0, contentStyle, children, ...props }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [isScrolled, handleScroll] = useIsScrolled();
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollViewRef.current?.scrollTo({ y: 0 }),
  }));

  function scrollToView(view) {
    view.measureLayout(contentRef.current, (left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - SPACING.xl, 0) }),
    );
  }

  return (
    <>
      <ScrollEdge isVisible={isScrolled} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        {...props}
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <ScrollAreaContext value={scrollToView}>{children}</ScrollAreaContext>
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}
