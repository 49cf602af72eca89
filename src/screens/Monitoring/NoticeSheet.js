import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet, Text } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/theme';
import { formatPhone } from '../../lib/contacts';
import { createThemedStyles } from '../../styles/theming';

/** One beneficiary's message, in the words that the server would send. */
export function NoticeSheet({ notice: { beneficiaryName, channel, message }, onClose }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles();
  const isEmail = channel === 'email';
  const recipient = isEmail ? message.recipient : formatPhone(message.recipient);

  return (
    <Sheet title={t('previews.sheet.title')} onClose={onClose}>
      <Text color="secondaryText">{t('previews.sheet.message', { name: beneficiaryName })}</Text>
      <View tabIndex={0} style={styles.message}>
        <View style={styles.headers}>
          <Text variant="secondary">{t('previews.sheet.recipient', { recipient })}</Text>
          {isEmail && <Text variant="title">{message.subject}</Text>}
        </View>
        <Text>{message.text.trim()}</Text>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  headers: {
    gap: SPACING.xs,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
