import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { getBottomPanelStyle } from '../../styles/bottomPanel';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { RiseIn } from './RiseIn';
import { ScrollArea } from './ScrollArea';
import { PinnedTextProvider, Text } from './Text';

/**
 * A bottom sheet, open while mounted. `header` and `footer` stay fixed while `children` scroll.
 * iOS cannot present a modal while another closes, so change one sheet's content instead of
 * replacing the sheet. A toast appears behind a sheet, so show its errors inside it.
 */
export function Sheet({ title, onClose, isTall, header, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = { marginTop: insets.top + SPACING.xl, paddingBottom: insets.bottom };

  return (
    <ModalLayer label={title} onClose={onClose}>
      {/* Unlike React Native's, this KeyboardAvoidingView tracks an Android Modal's window. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <RiseIn style={[layout.column, styles.sheet, isTall && layout.fill, insetStyle]}>
          <View style={styles.header}>
            <PinnedTextProvider>
              <View style={layout.row}>
                <Text role="heading" variant="heading" style={layout.fill}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('close')}
                  onPress={onClose}
                  style={styles.closeButton}
                />
              </View>
              {header}
            </PinnedTextProvider>
          </View>
          <ScrollArea enabled={false} contentStyle={styles.content}>
            {children}
          </ScrollArea>
          {footer && (
            <View style={styles.footer}>
              <PinnedTextProvider>{footer}</PinnedTextProvider>
            </View>
          )}
        </RiseIn>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    ...getBottomPanelStyle(colors),
  },
  header: {
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  closeButton: { backgroundColor: colors.field },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: 20,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));
