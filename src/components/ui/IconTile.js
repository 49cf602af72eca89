import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { Icon } from './Icon';
import { useTintStyles } from './tints';

export function IconTile({ icon, tone = 'accent', isLarge }) {
  const tintStyles = useTintStyles();
  return (
    <View style={[layout.center, isLarge ? styles.large : styles.regular, tintStyles[tone]]}>
      <Icon name={icon} size={isLarge ? 28 : 20} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  regular: { width: 42, height: 42, borderRadius: RADIUS.tile },
  large: { width: 56, height: 56, borderRadius: RADIUS.button },
});
