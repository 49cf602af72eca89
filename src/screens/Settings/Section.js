import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';

export function Section({ title, note, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="secondaryText" style={styles.inset}>
        {title}
      </Text>
      {children}
      {note ? (
        <Text variant="secondary" style={styles.inset}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.md },
  inset: { paddingHorizontal: SPACING.xs },
});
