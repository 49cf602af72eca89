import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, ListItem, Text } from '../../components/ui';
import { ASSET_TYPE_ICONS, DOCUMENT_TYPE_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { getDocumentOffer, getWillTerms } from '../../documents';
import { formatPercent } from '../../lib/allocations';
import { formatMoney } from '../../lib/money';
import { getShortName } from '../../lib/names';
import { selectPersonReferences } from '../../redux/beneficiarySelectors';
import { selectProfile } from '../../redux/recordSelectors';

const GIFT_ICONS = {
  cashGifts: 'gift',
  residuaryShares: 'pie-chart',
  contingentShares: 'pie-chart-outline',
  petCare: 'paw',
};

function formatSubtitle(quantity, description) {
  return quantity ? `${quantity} · ${description}` : description;
}

function AssetShareItem({ asset, percent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description =
    asset.transferMethod === 'will' ? t(`assetType.${asset.type}`) : t('assets:outsideWill');
  return (
    <ListItem
      icon={ASSET_TYPE_ICONS[asset.type]}
      title={asset.name}
      subtitle={formatSubtitle(formatPercent(percent), description)}
      onPress={() => navigation.navigate('AssetEdit', { assetId: asset.id })}
    />
  );
}

function GiftItem({ field, amount, percent }) {
  const { t } = useTranslation('beneficiaries');
  const quantity = percent ? formatPercent(percent) : amount && formatMoney(amount);
  return (
    <ListItem
      icon={GIFT_ICONS[field]}
      title={t(`gifts.${field}.title`)}
      subtitle={formatSubtitle(quantity, t(`gifts.${field}.subtitle`))}
    />
  );
}

function RoleItem({ documentType, role }) {
  const { t } = useTranslation('beneficiaries');
  const { region } = useSelector(selectProfile);
  const { executor, guardian } = getWillTerms(region);
  const agent = getDocumentOffer(documentType, region).agentTitle ?? t('defaultAgentTitle');
  return (
    <ListItem
      icon={DOCUMENT_TYPE_ICONS[documentType]}
      tone="success"
      title={t(`roles.${role}`, { executor, guardian, agent })}
      subtitle={t(`common:documentType.${documentType}`)}
    />
  );
}

export function SharesAndRoles({ beneficiary }) {
  const { t } = useTranslation('beneficiaries');
  const { assetShares, gifts, roles, isExcluded } = useSelector((state) =>
    selectPersonReferences(state, beneficiary.id),
  );
  const name = getShortName(beneficiary);
  const isEmpty = assetShares.length + gifts.length + roles.length === 0 && !isExcluded;
  if (isEmpty && beneficiary.isDeceased) return null;

  return (
    <Card style={!isEmpty && styles.list}>
      <Text role="heading" variant="heading">
        {t('sharesAndRoles')}
      </Text>
      {isEmpty && <Text variant="secondary">{t('noSharesOrRoles', { name })}</Text>}
      {isExcluded && (
        <ListItem
          icon="remove-circle"
          tone="warning"
          title={t('excluded')}
          subtitle={t('excludedHint', { name })}
        />
      )}
      {assetShares.map((share) => (
        <AssetShareItem key={share.asset.id} {...share} />
      ))}
      {gifts.map((gift, index) => (
        <GiftItem key={index} {...gift} />
      ))}
      {roles.map(({ documentType, role }) => (
        <RoleItem key={`${documentType}:${role}`} documentType={documentType} role={role} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.xs },
});
