import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';

const STATE_TONES = {
  off: 'neutral',
  active: 'success',
  checkin_due: 'warning',
  grace: 'warning',
  awaiting_confirmation: 'danger',
  triggered: 'danger',
};

export function StateBadge({ state, trailing }) {
  const { t } = useTranslation('monitoring');
  return (
    <View style={[layout.wrap, styles.badgeRow]}>
      <Badge label={t(`state.${state}.badge`)} tone={STATE_TONES[state]} />
      {trailing}
    </View>
  );
}

/** The badge, title and message of `state`, for a HeroCard. `params` fills in the texts. */
export function StateSummary({ state, params, illustration }) {
  const { t } = useTranslation('monitoring');
  return (
    <>
      <StateBadge state={state} trailing={illustration} />
      <View style={styles.text}>
        <Text role="heading" variant="headline" color="onHero">
          {t(`state.${state}.title`, params)}
        </Text>
        <Text color="onHeroSecondary">{t(`state.${state}.message`, params)}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badgeRow: { alignItems: 'flex-start', justifyContent: 'space-between' },
  text: { gap: SPACING.sm },
});
