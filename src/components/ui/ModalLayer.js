import { createContext, useContext } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '../../styles/theming';

/**
 * False while the app is covered for privacy: a Modal is a separate window above any cover. A hidden
 * Modal unmounts its content, so a form's state belongs to the component that renders the sheet.
 */
export const ModalVisibilityContext = createContext(true);

/** A modal over a scrim, open while mounted. Android back and a tap on the scrim call `onClose`. */
export function ModalLayer({ label, onClose, children }) {
  const styles = useStyles();
  const isVisible = useContext(ModalVisibilityContext);
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {children}
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
}));
