import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { getInitials } from '../../lib/names';
import { layout } from '../../styles/layout';
import { Text } from './Text';
import { usePersonFill } from './usePersonFill';

export function Avatar({ name, colorIndex = 0, isSmall }) {
  const fillStyle = usePersonFill(colorIndex);
  return (
    <View aria-hidden style={[layout.center, isSmall ? styles.small : styles.regular, fillStyle]}>
      <Text variant={isSmall ? 'badge' : 'title'} color="onAccent" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  regular: { width: 44, height: 44, borderRadius: RADIUS.pill },
  small: { width: 36, height: 36, borderRadius: RADIUS.pill },
});
