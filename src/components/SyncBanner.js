import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { RADIUS, SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { selectSyncFailure } from '../redux/syncSlice';
import { layout } from '../styles/layout';
import { createThemedStyles } from '../styles/theming';
import { Icon, Text } from './ui';

const FAILURE_ICONS = { offline: 'cloud-offline', storage: 'warning', unexpected: 'warning' };

export function SyncBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const failure = useSelector(selectSyncFailure);
  const message = failure && isFocused ? t(`syncFailure.${failure}`) : null;
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={[layout.center, styles.banner]}>
      <Icon name={FAILURE_ICONS[failure]} size={16} />
      <Text variant="label" style={layout.shrink}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.neutralTint,
  },
}));
