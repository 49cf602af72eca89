import { get, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { parseValidShares } from '../../lib/shareForm';
import { layout } from '../../styles/layout';
import { ShareBar } from '../ShareBar';
import { Badge, FieldError, Text } from '../ui';
import { useShareBadge } from './useShareBadge';

/** The running total of the SharesEditor with the same `name`, and the total's error. */
export function ShareTotal({ control, name }) {
  const { t } = useTranslation('people');
  const shares = parseValidShares(useWatch({ control, name }));
  const { errors } = useFormState({ control, name });
  const errorKey = get(errors, name)?.message;
  const badge = useShareBadge(shares);
  const summary = t('common:labelWithValue', { label: t('shares.total'), value: badge.label });
  useAnnouncement(summary);

  return (
    <View style={styles.container}>
      <View accessible role="group" aria-label={summary} style={[layout.row, styles.summary]}>
        <Text variant="title">{t('shares.total')}</Text>
        <Badge {...badge} />
      </View>
      <ShareBar shares={shares} />
      <FieldError error={errorKey && t(`validation:${errorKey}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  summary: { justifyContent: 'space-between' },
});
