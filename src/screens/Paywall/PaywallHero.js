import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard, Icon, Text, useIsTextLarge } from '../../components/ui';
import { PAID_DOCUMENT_TYPES } from '../../constants/records';
import { STATE_NAMES } from '../../constants/regions';
import { RADIUS, SPACING } from '../../constants/theme';
import { formatStateName, getDocumentOffer } from '../../documents';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';

/** It names any official form guide, because a planner can buy without scrolling to its card. */
export function PaywallHero({ region, children }) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const variant = region in STATE_NAMES ? 'allDocuments' : 'estatePlanOnly';
  const formGuideTypes = PAID_DOCUMENT_TYPES.filter(
    (type) => getDocumentOffer(type, region).kind === 'official_form_guide',
  );

  return (
    <HeroCard style={layout.stack}>
      <View style={layout.row}>
        <View style={styles.text}>
          <Text role="heading" variant="headline" color="onHero">
            {t(`hero.${variant}.title`)}
          </Text>
          <Text color="onHeroSecondary">{t(`hero.${variant}.message`)}</Text>
        </View>
        {!isTextLarge && (
          <View style={styles.outerRing}>
            <View style={[layout.center, styles.innerCircle]}>
              <Icon name="shield-checkmark" size={32} color="heroAccent" />
            </View>
          </View>
        )}
      </View>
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
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  text: { flex: 1, gap: SPACING.xs },
  outerRing: {
    padding: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.heroTrack,
  },
  innerCircle: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.heroTrack,
  },
}));
