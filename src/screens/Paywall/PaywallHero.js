import { useTranslation } from 'react-i18next';

import { DocumentHero } from '../../components/DocumentHero';
import { Text } from '../../components/ui';
import { PAID_DOCUMENT_TYPES } from '../../constants/records';
import { STATE_NAMES } from '../../constants/regions';
import { formatStateName, getDocumentOffer } from '../../documents';

function getHeroName(isUnlocked, region) {
  if (isUnlocked) return 'unlocked';
  return region in STATE_NAMES ? 'locked' : 'estatePlanOnly';
}

/** It names any official form guide, because a planner can buy without scrolling to its card. */
export function PaywallHero({ region, isUnlocked, children }) {
  const { t } = useTranslation('paywall');
  const heroName = getHeroName(isUnlocked, region);
  const formGuideTypes = PAID_DOCUMENT_TYPES.filter(
    (type) => getDocumentOffer(type, region).kind === 'official_form_guide',
  );

  return (
    <DocumentHero title={t(`hero.${heroName}.title`)} message={t(`hero.${heroName}.message`)}>
      {formGuideTypes.length > 0 && (
        <Text variant="label" color="onHero">
          {t('hero.formGuides', {
            count: formGuideTypes.length,
            state: formatStateName(region),
            title: t(`common:documentType.${formGuideTypes[0]}`),
          })}
        </Text>
      )}
      {children}
    </DocumentHero>
  );
}
