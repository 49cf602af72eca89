import { Icon, RowContent, Touchable } from '../../components/ui';

/** A pressable row without padding, for a TitledCard. */
export function LinkRow({ onPress, ...content }) {
  return (
    <Touchable onPress={onPress}>
      <RowContent trailing={<Icon name="chevron-forward" color="secondaryText" />} {...content} />
    </Touchable>
  );
}
