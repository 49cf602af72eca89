import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { Text } from './Text';
import { useTintStyles } from './tints';

export function Badge({ label, tone = 'neutral' }) {
  const tintStyles = useTintStyles();
  return (
    <View style={[styles.badge, tintStyles[tone]]}>
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
  },
});
