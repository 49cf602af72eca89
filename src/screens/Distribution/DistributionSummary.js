import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { DistributionChart } from '../../components/DistributionChart';
import { Card, Notice, Text } from '../../components/ui';
import { useOpenWizard } from '../../hooks/useOpenWizard';
import { formatEstimate } from '../../lib/estimates';
import { formatMoney } from '../../lib/money';
import { selectIsDocumentAvailable } from '../../redux/documentSelectors';
import { layout } from '../../styles/layout';

const MAX_LEGEND_COUNT = 8;

export function DistributionSummary({ distribution: { hasWill, charts, cashShortfall } }) {
  const { t } = useTranslation('distribution');
  const openWizard = useOpenWizard();
  const isWillAvailable = useSelector((state) => selectIsDocumentAvailable(state, 'will'));
  const startWillProps = isWillAvailable && {
    actionLabel: t('noWill.action'),
    onPress: () => openWizard('will'),
  };

  return (
    <>
      {!hasWill && (
        <Notice title={t('noWill.title')} message={t('noWill.message')} {...startWillProps} />
      )}
      {charts.map(({ currency, value, segments }) => (
        <Card key={currency} style={layout.stack}>
          <View>
            <Text variant="secondary">{t('total', { currency, count: charts.length })}</Text>
            <Text variant="display">{formatEstimate({ value, currency })}</Text>
          </View>
          <DistributionChart segments={segments} maxLegendCount={MAX_LEGEND_COUNT} />
        </Card>
      ))}
      {charts.length === 0 && <Notice tone="accent" icon="pie-chart" message={t('noValues')} />}
      {Number(cashShortfall) > 0 && (
        <Notice
          title={t('cashShortfall.title')}
          message={t('cashShortfall.message', { amount: formatMoney(cashShortfall) })}
        />
      )}
    </>
  );
}
