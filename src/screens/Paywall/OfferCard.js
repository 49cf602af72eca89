import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OfficialFormButton } from '../../components/OfficialFormButton';
import { Button, Card, Notice, RowContent, Text } from '../../components/ui';
import { DOCUMENT_TYPE_ICONS } from '../../constants/icons';
import { formatStateName, getDocumentOffer } from '../../documents';
import { layout } from '../../styles/layout';

/** What a planner in `region` gets for document `type`, with a button to its sample. */
export function OfferCard({ type, region }) {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const { kind, title: legalTitle, citation, officialFormUrl } = getDocumentOffer(type, region);
  const title = t(`common:documentType.${type}`);
  const state = formatStateName(region);

  if (kind === 'unavailable') {
    return (
      <Card>
        <RowContent
          icon={DOCUMENT_TYPE_ICONS[type]}
          tone="neutral"
          title={title}
          subtitle={t('findings:region_unsupported.title')}
        />
      </Card>
    );
  }

  return (
    <Card style={layout.stack}>
      <RowContent
        icon={DOCUMENT_TYPE_ICONS[type]}
        title={title}
        subtitle={t(`documents:purpose.${type}`)}
      />
      {officialFormUrl ? (
        <>
          <Notice
            icon="information-circle"
            title={t('offer.formGuideTitle', { state })}
            message={t('offer.formGuideMessage', { citation })}
          />
          <OfficialFormButton variant="outlined" url={officialFormUrl} />
        </>
      ) : (
        <Text variant="secondary">{t(`offer.content.${type}`, { legalTitle, state })}</Text>
      )}
      <Button
        variant="tinted"
        isCompact
        icon="eye-outline"
        label={t('offer.seeSample')}
        aria-label={t('offer.seeSampleLabel', { title })}
        onPress={() => navigation.navigate('Sample', { type })}
      />
    </Card>
  );
}
