import { createContext, useContext } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '../../styles/theming';

/**
 * A Modal is a separate window above any privacy cover, so it hides itself. `transparent` keeps its
 * content mounted, with the focus and the scroll position. `closed` unmounts the content, so a
 * form's state belongs to the component that renders the sheet.
 */
export const ModalVisibilityContext = createContext('visible');

/** A modal, open while mounted. Android back, VoiceOver's escape and the scrim call `onClose`. */
export function ModalLayer({ label, onClose, children }) {
  const styles = useStyles();
  const visibility = useContext(ModalVisibilityContext);
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visibility !== 'closed'}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.content, visibility === 'transparent' && styles.transparent]}
      >
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
  transparent: { opacity: 0 },
}));
