import { FlashList } from '@shopify/flash-list';

import { layout } from '../../styles/layout';
import { ScrollEdge, useIsScrolled } from './ScrollEdge';

// FlashList would otherwise anchor the visible row, and hide the rows that a change puts above it.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A FlashList that fills a Screen whose `isScrollable` is false. Props and `ref` go to FlashList. */
export function VirtualList(props) {
  const [isScrolled, handleScroll] = useIsScrolled();
  return (
    <>
      <ScrollEdge isVisible={isScrolled} />
      <FlashList
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={layout.scrollContent}
        onScroll={handleScroll}
        {...props}
      />
    </>
  );
}
