import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';

/** `totals` holds one formatted amount per currency. */
export function CurrencyTotals({ totals }) {
  const { t } = useTranslation('assets');
  return (
    <Card style={[layout.wrap, styles.totals]}>
      <Text variant="label" color="secondaryText">
        {t('totals')}
      </Text>
      {totals.map((total) => (
        <Badge key={total} tone="accent" label={total} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { marginBottom: SPACING.md, paddingVertical: SPACING.md },
});
