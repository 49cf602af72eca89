import { Icon } from './Icon';

const ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

export function SelectionMark({ role = 'radio', isSelected, color = 'accent' }) {
  const name = ICONS[role][isSelected ? 'selected' : 'unselected'];
  return <Icon name={name} size={24} color={isSelected ? color : 'outline'} />;
}
