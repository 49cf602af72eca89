import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckInButton } from '../../components/monitoring/CheckInButton';
import { HeroCard, Text } from '../../components/ui';
import { layout } from '../../styles/layout';

export function CheckInCard() {
  const { t } = useTranslation('home');
  return (
    <HeroCard style={layout.formStack}>
      <View style={styles.text}>
        <Text variant="overline" color="onHeroSecondary">
          {t('nextStep.label')}
        </Text>
        <Text role="heading" variant="headline" color="onHero">
          {t('nextStep.checkIn.title')}
        </Text>
      </View>
      <CheckInButton />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: 6 },
});
