import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RecordListScreen } from '../../components/records';
import { formatMoney } from '../../lib/money';
import { selectAssetTotals } from '../../redux/assetSelectors';
import { selectAssets } from '../../redux/recordSelectors';
import { AssetRow } from './AssetRow';
import { AssetsIllustration } from './AssetsIllustration';
import { CurrencyTotals } from './CurrencyTotals';

const renderAsset = ({ item }) => <AssetRow asset={item} />;

export function AssetsScreen({ navigation }) {
  const { t } = useTranslation('assets');
  const assets = useSelector(selectAssets);
  const totals = useSelector(selectAssetTotals).map(({ value, currency }) =>
    formatMoney(value, currency),
  );
  const typeNames = t('common:assetType', { returnObjects: true });
  const hasSeveralCurrencies = totals.length > 1;
  const summary = [
    t('assetCount', { count: assets.length }),
    ...(hasSeveralCurrencies ? [t('currencyCount', { currencyCount: totals.length })] : totals),
  ].join(' · ');

  return (
    <RecordListScreen
      type="asset"
      title={t('common:tabs.Assets')}
      subtitle={assets.length > 0 ? summary : t('empty.subtitle')}
      listHeader={hasSeveralCurrencies ? <CurrencyTotals totals={totals} /> : null}
      records={assets}
      renderItem={renderAsset}
      getSearchText={({ name, type, institution }) =>
        [name, typeNames[type], institution].join(' ')
      }
      emptyState={{
        illustration: <AssetsIllustration />,
        title: t('empty.title'),
        message: t('empty.message'),
        actionLabel: t('empty.action'),
      }}
      addLabel={t('add')}
      onAdd={() => navigation.navigate('AssetEdit')}
    />
  );
}
