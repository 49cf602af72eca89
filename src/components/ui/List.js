import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

/**
 * An icon tile or `leading` element, a title with optional lines below, and `trailing`. An
 * `actionLabel` replaces `trailing`, and moves below large text.
 */
export function RowContent({
  icon,
  tone,
  leading,
  title,
  subtitle,
  actionLabel,
  trailing,
  children,
}) {
  const isTextLarge = useIsTextLarge();
  const decoration = icon ? <IconTile icon={icon} tone={tone} /> : leading;
  const action = actionLabel ? (
    <Text variant="label" color="accent">
      {actionLabel}
    </Text>
  ) : null;
  return (
    <View style={layout.row}>
      {!isTextLarge && decoration}
      <View style={layout.fill}>
        <Text variant="title">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
        {isTextLarge && action}
      </View>
      {action ? !isTextLarge && action : trailing}
    </View>
  );
}

/** A row of a ListCard. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export function ListItem({ onPress, ...content }) {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.item}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <RowContent trailing={<Icon name="chevron-forward" color="secondaryText" />} {...content} />
    </Touchable>
  );
}

/** A card with a divider between its children. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: SPACING.xs },
  item: { justifyContent: 'center', paddingVertical: SPACING.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));
