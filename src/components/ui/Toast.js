import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RADIUS, SPACING } from '../../constants/theme';
import { getErrorMessage } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { IconTile } from './IconTile';
import { Text } from './Text';

// An error is longer than a confirmation and says what to do next, so it stays longer.
const VISIBILITY_MS = { success: 2500, error: 6000 };

export function showToast(message, type = 'success') {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'error');
}

function ToastCard({ text1, isVisible, icon, tone }) {
  const styles = useStyles();
  return (
    <View aria-hidden={!isVisible} style={[layout.row, styles.card]}>
      <IconTile icon={icon} tone={tone} />
      <Text role="alert" variant="title" style={layout.shrink}>
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = {
  success: (props) => <ToastCard {...props} icon="checkmark-circle" tone="success" />,
  error: (props) => <ToastCard {...props} icon="alert-circle" tone="danger" />,
};

export function ToastContainer() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    width: '92%',
    maxWidth: 420,
    padding: SPACING.sm,
    paddingRight: 20,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
