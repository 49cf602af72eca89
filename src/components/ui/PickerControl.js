import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { layout } from '../../styles/layout';
import { useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The field-shaped button that opens a picker. */
export function PickerControl({ label, valueText, placeholder, icon, isInvalid, onPress, style }) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={valueText ? t('labelWithValue', { label, value: valueText }) : label}
      onPress={handlePress}
      style={[fieldStyles.control, isInvalid && fieldStyles.invalid, style]}
    >
      <Text color={valueText ? 'text' : 'placeholder'} style={layout.fill}>
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} color="secondaryText" />
    </Touchable>
  );
}
