import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ShareBar } from '../../components/ShareBar';
import { useShareBadge } from '../../components/people';
import { DeletableCard } from '../../components/records';
import { Badge, IconTile, Text, useIsTextLarge } from '../../components/ui';
import { ASSET_TYPE_ICONS } from '../../constants/icons';
import { formatMoney } from '../../lib/money';
import { layout } from '../../styles/layout';
import { useAssetDeletion } from './useAssetDeletion';

// The value wraps below the name once the name would be narrower than this.
const NAME_MIN_WIDTH = 110;

export function AssetRow({ asset }) {
  const { t } = useTranslation('assets');
  const navigation = useNavigation();
  const requestDeletion = useAssetDeletion();
  const shareBadge = useShareBadge(asset.allocations);
  const isTextLarge = useIsTextLarge();
  const { fontScale } = useWindowDimensions();
  const nameWidthStyle = { flexBasis: NAME_MIN_WIDTH * fontScale };

  return (
    <DeletableCard
      recordId={asset.id}
      name={asset.name}
      onPress={() => navigation.navigate('AssetEdit', { assetId: asset.id })}
      onDelete={() => requestDeletion(asset)}
    >
      <View style={layout.row}>
        {!isTextLarge && <IconTile icon={ASSET_TYPE_ICONS[asset.type]} />}
        <View style={[layout.fill, layout.wrap, styles.text]}>
          <View style={[styles.name, nameWidthStyle]}>
            <Text variant="title" numberOfLines={3}>
              {asset.name}
            </Text>
            <Text variant="secondary">{t(`common:assetType.${asset.type}`)}</Text>
          </View>
          {asset.estValue ? (
            <Text variant="title">{formatMoney(asset.estValue, asset.currency)}</Text>
          ) : null}
        </View>
      </View>
      {/* The key keeps a recycled row from animating one asset's shares into another's. */}
      <ShareBar key={asset.id} shares={asset.allocations} />
      <View style={layout.wrap}>
        <Badge {...shareBadge} />
        {asset.transferMethod !== 'will' && <Badge label={t('outsideWill')} />}
      </View>
    </DeletableCard>
  );
}

const styles = StyleSheet.create({
  text: { rowGap: 2 },
  name: { flexGrow: 1, flexShrink: 1 },
});
