import { useWindowDimensions } from 'react-native';

import { ListItem, Text } from '../../components/ui';

// In points at the default text size. Below it, an action beside the text leaves that no room.
const MIN_INLINE_WIDTH = 280;

/** A ListItem whose `action` element or `actionLabel` moves below large text. */
export function ActionRow({ action, actionLabel, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const actionElement = actionLabel ? (
    <Text variant="label" color="accent">
      {actionLabel}
    </Text>
  ) : (
    action
  );

  if (width / fontScale < MIN_INLINE_WIDTH) return <ListItem {...props}>{actionElement}</ListItem>;
  return <ListItem {...props} trailing={actionElement} />;
}
