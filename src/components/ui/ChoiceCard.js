import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../styles/theming';
import { RowContent } from './List';
import { Selectable } from './Selectable';
import { SelectionMark } from './SelectionMark';

/** A large answer card. `role` is radio or checkbox; the other props are RowContent's. */
export function ChoiceCard({ role = 'radio', isSelected, disabled, onPress, ...content }) {
  const styles = useStyles();
  return (
    <Selectable
      role={role}
      isSelected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <RowContent trailing={<SelectionMark role={role} isSelected={isSelected} />} {...content} />
    </Selectable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    justifyContent: 'center',
    minHeight: 60,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
}));
