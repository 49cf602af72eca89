import { useServices } from '../../hooks/useServices';
import { Touchable } from './Touchable';

/** A Touchable with a checked state and selection haptics. */
export function Selectable({ role = 'radio', isSelected, onPress, ...props }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable role={role} aria-checked={Boolean(isSelected)} onPress={handlePress} {...props} />
  );
}
