import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { Icon } from './Icon';
import { useScrollToView } from './ScrollArea';
import { Text } from './Text';

export function FieldError({ error }) {
  const styles = useFieldStyles();
  useAnnouncement(error);
  if (!error) return null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text role="alert" variant="secondary" color="danger" style={layout.fill}>
        {error}
      </Text>
    </View>
  );
}

/**
 * The label, hint and error around a control. `ref.focus()`, which react-hook-form calls on the
 * first invalid field, scrolls the field into view and calls `onFocusRequest`.
 */
export function FieldFrame({ ref, label, hint, error, onFocusRequest, style, children }) {
  const styles = useFieldStyles();
  const frameRef = useRef(null);
  const scrollToView = useScrollToView();

  useImperativeHandle(ref, () => ({
    focus() {
      scrollToView?.(frameRef.current);
      onFocusRequest?.();
    },
  }));

  return (
    <View ref={frameRef} collapsable={false} style={[styles.frame, style]}>
      {label ? (
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT - 4,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
