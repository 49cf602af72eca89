import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS, SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { layout } from '../../styles/layout';
import { Card, GradientFill, Icon, Text, Touchable } from '../ui';

/** A list row that a swipe, or a screen reader's Delete action, offers to delete. */
export function DeletableCard({ recordId, name, onPress, onDelete, children }) {
  const { t } = useTranslation('records');
  const swipeableRef = useRef(null);
  const [swipedRecordId, setSwipedRecordId] = useState(null);
  const isSwiped = swipedRecordId === recordId;

  // FlashList reuses a row for another record, which must not inherit an open Delete button.
  // reset() moves the card back without an animation, and only close() hides the button.
  useLayoutEffect(() => {
    if (swipedRecordId === null || isSwiped) return;
    swipeableRef.current.reset();
    swipeableRef.current.close();
  }, [isSwiped, swipedRecordId]);

  const [handleDelete] = useAsyncAction(() => {
    if (isSwiped) swipeableRef.current.close();
    return onDelete();
  });

  const renderDeleteButton = () => (
    <Touchable
      aria-label={t('deleteNamed', { name })}
      aria-hidden={!isSwiped}
      tabIndex={isSwiped ? 0 : -1}
      onPress={handleDelete}
      style={[layout.center, styles.deleteButton]}
    >
      <GradientFill name="danger" />
      <Icon name="trash" size={22} color="onFilled" />
      <Text variant="label" color="onFilled">
        {t('common:delete')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteButton}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => setSwipedRecordId(recordId)}
      onSwipeableClose={() => setSwipedRecordId(null)}
      containerStyle={styles.container}
    >
      <Card
        onPress={() => (isSwiped ? undefined : onPress())}
        accessibilityActions={[{ name: 'delete', label: t('common:delete') }]}
        onAccessibilityAction={handleDelete}
        style={styles.card}
      >
        {children}
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md, overflow: 'visible' },
  card: { gap: 10, paddingVertical: 14 },
  deleteButton: {
    gap: SPACING.xs,
    minWidth: 80,
    marginLeft: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
