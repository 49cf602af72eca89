import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ModalLayer } from './ModalLayer';
import { PinnedTextProvider, Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

const DialogContext = createContext(null);

/**
 * Returns `showDialog({icon, tone, title, message, cancelLabel?, actions})`, where `actions` is
 * `[{label, variant?, value?}]`. It resolves to the action's `value` (true by default), or to null
 * on cancel. Call it while no sheet is open: iOS presents one modal at a time.
 */
export function useDialog() {
  return useContext(DialogContext);
}

function Dialog({ icon, tone, title, message, cancelLabel, actions, onResult }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isStacked = actions.length > 1;
  const buttonStyle = !isStacked && layout.half;
  const cancelButton = (
    <Button
      variant="outlined"
      label={cancelLabel ?? t('cancel')}
      onPress={() => onResult(null)}
      style={buttonStyle}
    />
  );

  return (
    <ModalLayer label={title} onClose={() => onResult(null)}>
      <View style={[layout.center, styles.container]}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content} bounces={false}>
            {!isTextLarge && <IconTile icon={icon} tone={tone} isLarge />}
            <Text role="heading" variant="heading" style={layout.centerText}>
              {title}
            </Text>
            <Text color="secondaryText" style={layout.centerText}>
              {message}
            </Text>
          </ScrollView>
          <PinnedTextProvider>
            <View style={[isStacked ? layout.stack : layout.wrap, styles.actions]}>
              {!isStacked && cancelButton}
              {actions.map(({ label, variant, value = true }) => (
                <Button
                  key={label}
                  label={label}
                  variant={variant}
                  onPress={() => onResult(value)}
                  style={buttonStyle}
                />
              ))}
              {isStacked && cancelButton}
            </View>
          </PinnedTextProvider>
        </View>
      </View>
    </ModalLayer>
  );
}

export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);

  const showDialog = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);

  // A dialog that another replaces counts as canceled, or its caller would wait forever.
  useEffect(() => () => request?.resolve(null), [request]);

  function handleResult(result) {
    setRequest(null);
    request.resolve(result);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {request && <Dialog {...request.options} onResult={handleResult} />}
    </DialogContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, padding: SPACING.xl, pointerEvents: 'box-none' },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  content: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  actions: { padding: SPACING.xl, paddingTop: SPACING.md },
}));
