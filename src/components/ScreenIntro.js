import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { Text } from './ui';

/** The question or statement that opens a screen, with one explanation below it. */
export function ScreenIntro({ title, message }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {message ? <Text color="secondaryText">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
