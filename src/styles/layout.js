import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../constants/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  centerText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // One of two children of `wrap`: side by side, or stacked when their text needs the width.
  half: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  fullRow: { flexBasis: '100%' },
  stack: { gap: SPACING.md },
  formStack: { gap: SPACING.lg },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  gutter: { paddingHorizontal: SPACING.lg },
  scrollContent: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
