import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { formatLongDate } from '../../lib/dates';
import { layout } from '../../styles/layout';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { PickerControl } from './PickerControl';

/** Dates are yyyy-MM-dd strings. The picker opens on `value`, else on `initialDate`. */
export function DateField({
  ref,
  label,
  hint,
  error,
  value,
  onChange,
  initialDate,
  minDate,
  maxDate,
  isClearable,
}) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={error}>
      <View style={layout.row}>
        <PickerControl
          label={label}
          valueText={value ? formatLongDate(value) : null}
          placeholder={t('chooseDate')}
          icon="calendar-outline"
          isInvalid={Boolean(error)}
          onPress={() => setIsOpen(true)}
          style={layout.fill}
        />
        {isClearable && value ? (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('clearField', { label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={value ?? initialDate}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
