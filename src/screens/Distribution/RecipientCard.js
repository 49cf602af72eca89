import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { PersonAvatar } from '../../components/PersonAvatar';
import { Badge, Button, Icon, ListCard, ListItem, Text, useIsTextLarge } from '../../components/ui';
import { ASSET_TYPE_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { formatPercent } from '../../lib/allocations';
import { formatEstimate, formatRoundedEstimate } from '../../lib/estimates';
import { formatMoney } from '../../lib/money';
import { formatList } from '../../lib/names';
import { selectAssetsById } from '../../redux/distributionSelectors';
import { layout } from '../../styles/layout';

const COLLAPSED_ASSET_COUNT = 6;

function GiftRow({ icon, description, amounts, isOutsideWill }) {
  const { t } = useTranslation('distribution');
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible style={styles.gift}>
      {!isTextLarge && <Icon name={`${icon}-outline`} color="secondaryText" />}
      <View style={styles.giftText}>
        <View style={[layout.wrap, styles.giftSummary]}>
          <Text style={[styles.description, isTextLarge && layout.fullRow]}>{description}</Text>
          <Text color="secondaryText">{formatList(amounts)}</Text>
        </View>
        {isOutsideWill && (
          <View style={layout.wrap}>
            <Badge label={t('outsideWill')} />
          </View>
        )}
      </View>
    </View>
  );
}

export function RecipientCard({ recipient }) {
  const { t } = useTranslation('distribution');
  const assetsById = useSelector(selectAssetsById);
  const { key, kind, person, assetShares, cashGifts, residue, totals } = recipient;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [key]);
  const visibleShares = isExpanded ? assetShares : assetShares.slice(0, COLLAPSED_ASSET_COUNT);
  const isPerson = kind === 'person';

  return (
    <ListCard>
      <ListItem
        icon={isPerson ? null : 'people'}
        tone="neutral"
        leading={isPerson && <PersonAvatar beneficiary={person} />}
        title={t(`recipient.${kind}`, { name: person?.fullName })}
        subtitle={
          totals.length > 0 &&
          t('estimate', { amounts: formatList(totals.map(formatRoundedEstimate)) })
        }
      />
      <View style={styles.gifts}>
        {!isPerson && <Text variant="secondary">{t(`explanation.${kind}`)}</Text>}
        {visibleShares.map((share, index) => {
          const asset = assetsById.get(share.assetId);
          return (
            <GiftRow
              key={index}
              icon={ASSET_TYPE_ICONS[asset.type]}
              description={t('assetShare', {
                percent: formatPercent(share.percent),
                asset: asset.name,
              })}
              amounts={share.value ? [formatEstimate(share)] : []}
              isOutsideWill={share.isOutsideWill}
            />
          );
        })}
        {visibleShares.length < assetShares.length && (
          <Button
            variant="link"
            label={t('showAllAssets', { assetCount: assetShares.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {cashGifts.map(({ amount, currency, isForPetCare }, index) => (
          <GiftRow
            key={index}
            icon={isForPetCare ? 'paw' : 'cash'}
            description={isForPetCare ? t('petCareGift') : t('cashGift')}
            amounts={[formatMoney(amount, currency)]}
          />
        ))}
        {residue && (
          <GiftRow
            icon="pie-chart"
            description={t('residue', { percent: formatPercent(residue.percent) })}
            amounts={residue.values.map(formatEstimate)}
          />
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  gifts: { gap: SPACING.md, paddingVertical: SPACING.md },
  gift: { flexDirection: 'row', gap: SPACING.md },
  giftText: { flex: 1, gap: SPACING.xs },
  giftSummary: { alignItems: 'flex-start', rowGap: 0 },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
