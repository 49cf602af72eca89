import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTintStyles } from './tints';
import { useIsTextLarge } from './useIsTextLarge';

/** A tinted message. With `actionLabel` and `onPress`, the whole notice is the button. */
export function Notice({
  tone = 'warning',
  icon = 'alert-circle',
  title,
  message,
  actionLabel,
  ...props
}) {
  const tintStyles = useTintStyles();
  const isTextLarge = useIsTextLarge();
  const Container = props.onPress ? Touchable : View;

  return (
    <Container style={[layout.row, styles.notice, tintStyles[tone]]} {...props}>
      {!isTextLarge && <Icon name={icon} size={22} color={tone} />}
      <View style={[layout.fill, layout.wrap]}>
        <View style={[styles.text, isTextLarge && layout.fullRow]}>
          {title ? <Text variant="title">{title}</Text> : null}
          {message ? (
            <Text variant="secondary" color={title ? 'secondaryText' : 'text'}>
              {message}
            </Text>
          ) : null}
        </View>
        {actionLabel ? (
          <Text variant="label" color={tone}>
            {actionLabel}
          </Text>
        ) : null}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADIUS.button },
  // The action wraps below the text once the text would be narrower than this basis.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
