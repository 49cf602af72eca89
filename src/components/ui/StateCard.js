import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { Card } from './Card';
import { Text } from './Text';

/** An empty, loading or failed state: an illustration, what it means, and actions as children. */
export function StateCard({ illustration, title, message, children }) {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={layout.center}>
        {illustration}
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="headline" style={layout.centerText}>
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" style={layout.centerText}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl },
  text: { gap: SPACING.sm },
});
