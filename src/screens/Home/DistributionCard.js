import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { DistributionChart } from '../../components/DistributionChart';
import { Card, Icon, Text } from '../../components/ui';
import { formatEstimate } from '../../lib/estimates';
import { formatList } from '../../lib/names';
import { selectDistribution } from '../../redux/distributionSelectors';
import { layout } from '../../styles/layout';

const MAX_LEGEND_COUNT = 3;

export function DistributionCard() {
  const { t } = useTranslation('distribution');
  const navigation = useNavigation();
  const [mainChart, ...otherCharts] = useSelector(selectDistribution).charts;
  const otherAmounts = otherCharts.map(formatEstimate);
  const openDistribution = () => navigation.navigate('Distribution');

  return (
    <Card onPress={openDistribution} style={layout.stack}>
      <View style={layout.row}>
        <View style={[layout.fill, layout.wrap, styles.titleRow]}>
          <Text variant="title">{t('title')}</Text>
          {mainChart && <Text variant="title">{formatEstimate(mainChart)}</Text>}
        </View>
        <Icon name="chevron-forward" color="secondaryText" />
      </View>
      {mainChart ? (
        <DistributionChart segments={mainChart.segments} maxLegendCount={MAX_LEGEND_COUNT} />
      ) : (
        <Text variant="secondary">{t('noValues')}</Text>
      )}
      {otherAmounts.length > 0 && (
        <Text variant="secondary">
          {t('otherCurrencies', { amounts: formatList(otherAmounts) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
});
