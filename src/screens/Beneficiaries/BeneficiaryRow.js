import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { PersonAvatar } from '../../components/PersonAvatar';
import { DeletableCard } from '../../components/records';
import { Icon, RowContent, Text } from '../../components/ui';
import { formatPercent } from '../../lib/allocations';
import { listWillGifts } from '../../lib/personReferences';
import { selectAssetShares } from '../../redux/assetSelectors';
import { selectIsExcluded, selectWillAnswers } from '../../redux/beneficiarySelectors';
import { CompleteMark } from './CompleteMark';
import { useBeneficiaryDeletion } from './useBeneficiaryDeletion';

const MAX_LISTED_PERCENT_COUNT = 3;

function useShareSummary({ id, isDeceased }) {
  const { t } = useTranslation('beneficiaries');
  const isExcluded = useSelector((state) => selectIsExcluded(state, id));
  const hasGift = useSelector((state) => listWillGifts(selectWillAnswers(state), id).length > 0);
  // Compared by value, so that saving an asset renders only the people whose shares it changes.
  const percents = useSelector(
    (state) => selectAssetShares(state, id).map((share) => share.percent),
    shallowEqual,
  );

  if (isDeceased) return t('hasDied');
  if (percents.length === 0 && isExcluded) return t('excluded');
  if (percents.length === 0) return hasGift ? t('inWill') : t('noAssets');
  return t('assetShares', {
    count: percents.length,
    context: percents.length > MAX_LISTED_PERCENT_COUNT ? 'truncated' : undefined,
    percents: percents.slice(0, MAX_LISTED_PERCENT_COUNT).map(formatPercent).join(', '),
  });
}

export function BeneficiaryRow({ beneficiary }) {
  const { t } = useTranslation('beneficiaries');
  const navigation = useNavigation();
  const requestDeletion = useBeneficiaryDeletion();
  const shareSummary = useShareSummary(beneficiary);
  const { id, fullName, relationship, formComplete, isDeceased } = beneficiary;

  const trailing =
    formComplete && !isDeceased ? (
      <CompleteMark size={22} />
    ) : (
      <Icon name="chevron-forward" color="secondaryText" />
    );

  return (
    <DeletableCard
      recordId={id}
      name={fullName}
      onPress={() => navigation.navigate('BeneficiaryEdit', { beneficiaryId: id })}
      onDelete={() => requestDeletion(beneficiary)}
    >
      <RowContent
        leading={<PersonAvatar beneficiary={beneficiary} />}
        title={fullName}
        subtitle={[t(`common:relationship.${relationship}`), shareSummary].join(' · ')}
        trailing={trailing}
      >
        {!formComplete && !isDeceased && (
          <Text variant="label" color="accent">
            {t('addContactDetails')}
          </Text>
        )}
      </RowContent>
    </DeletableCard>
  );
}
