import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { layout } from '../styles/layout';
import { Backdrop } from './Backdrop';

/** A screen with no header or banner, whose content is centered. It needs no navigator. */
export function CenteredScreen({ isBrand, children }) {
  return (
    <View style={layout.fill}>
      <Backdrop isBrand={isBrand} />
      <ScrollView contentContainerStyle={[layout.column, styles.content]}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 64,
  },
});
