import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ChoiceCard, Notice, Text } from '../../components/ui';
import { TRANSFER_METHODS } from '../../constants/records';
import { layout } from '../../styles/layout';

export function TransferMethodCard({ control, onChange }) {
  const { t } = useTranslation('assets');
  const selectedMethod = useWatch({ control, name: 'transferMethod' });

  return (
    <Card style={layout.stack}>
      <Text role="heading" variant="heading">
        {t('transferTitle')}
      </Text>
      <View role="radiogroup" aria-label={t('transferTitle')} style={layout.stack}>
        {TRANSFER_METHODS.map((method) => (
          <ChoiceCard
            key={method}
            title={t(`transferMethod.${method}.title`)}
            subtitle={t(`transferMethod.${method}.subtitle`)}
            isSelected={method === selectedMethod}
            onPress={() => onChange(method)}
          />
        ))}
      </View>
      {selectedMethod !== 'will' && (
        <Notice
          tone="accent"
          icon="information-circle"
          title={t('outsideWill')}
          message={t(`transferMethod.${selectedMethod}.notice`)}
        />
      )}
    </Card>
  );
}
