import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';

/** A list of sentences, `items`, with `icon` as the bullet. */
export function IconList({ icon, color = 'accent', items }) {
  return (
    <View role="list" style={layout.stack}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={styles.bullet}>
            <Icon name={icon} size={18} color={color} />
          </View>
          <Text style={layout.fill}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  bullet: { paddingTop: 2 },
});
