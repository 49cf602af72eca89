import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { layout } from '../styles/layout';
import { PageIllustration } from './PageIllustration';
import { HeroCard, Text } from './ui';

/** The hero of a screen about documents: `title` beside a drawn page, then `message`. */
export function DocumentHero({ title, message, children }) {
  return (
    <HeroCard style={layout.stack}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="headline" color="onHero" style={layout.fill}>
          {title}
        </Text>
        <View style={styles.illustration}>
          <PageIllustration width={52} />
        </View>
      </View>
      <Text color="onHeroSecondary">{message}</Text>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  illustration: { transform: [{ rotate: '6deg' }] },
});
