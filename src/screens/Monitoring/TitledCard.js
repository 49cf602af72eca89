import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';

export function TitledCard({ title, message, children }) {
  return (
    <Card style={layout.formStack}>
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text variant="secondary">{message}</Text> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs },
});
