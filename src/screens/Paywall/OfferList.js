import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OfficialFormButton } from '../../components/OfficialFormButton';
import { Card, ListCard, ListItem, RowContent, Text } from '../../components/ui';
import { DOCUMENT_TYPE_ICONS } from '../../constants/icons';
import { formatStateName, getDocumentOffer } from '../../documents';
import { layout } from '../../styles/layout';

function OfferItem({ type, kind }) {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const content = { icon: DOCUMENT_TYPE_ICONS[type], title: t(`common:documentType.${type}`) };

  if (kind === 'unavailable') {
    return (
      <ListItem {...content} tone="neutral" subtitle={t('findings:region_unsupported.title')} />
    );
  }
  return (
    <ListItem
      {...content}
      subtitle={kind === 'document' ? t(`documents:purpose.${type}`) : t('offer.formGuide')}
      onPress={() => navigation.navigate('Sample', { type })}
    >
      <Text variant="label" color="accent">
        {t('offer.seeSample')}
      </Text>
    </ListItem>
  );
}

function FormGuideCard({ offer: { title, citation, officialFormUrl }, region }) {
  const { t } = useTranslation('paywall');
  return (
    <Card style={layout.stack}>
      <RowContent
        title={t('offer.formGuideTitle', { state: formatStateName(region) })}
        subtitle={t('offer.formGuideMessage', { title, citation })}
      />
      <OfficialFormButton variant="outlined" url={officialFormUrl} />
    </Card>
  );
}

/** What a planner in `region` gets for each of the document `types`. A row opens its sample. */
export function OfferList({ types, region }) {
  const offers = types.map((type) => ({ type, ...getDocumentOffer(type, region) }));
  return (
    <>
      <ListCard>
        {offers.map(({ type, kind }) => (
          <OfferItem key={type} type={type} kind={kind} />
        ))}
      </ListCard>
      {offers
        .filter((offer) => offer.officialFormUrl)
        .map((offer) => (
          <FormGuideCard key={offer.type} offer={offer} region={region} />
        ))}
    </>
  );
}
