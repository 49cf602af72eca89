import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../src/components/ui';
import { useTheme } from '../../src/styles/theming';

/** Stands in for the native date picker with the browser's date input. */
export function DatePicker({ title, initialDate, minDate, maxDate, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { name, colors } = useTheme();
  const [date, setDate] = useState(initialDate);
  const inputStyle = {
    padding: 14,
    border: `1.5px solid ${colors.divider}`,
    borderRadius: 16,
    font: '16px system-ui',
    colorScheme: name,
    color: colors.text,
    background: colors.field,
  };

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label={t('chooseDate')}
        value={date}
        min={minDate}
        max={maxDate}
        onChange={(event) => setDate(event.target.value)}
        style={inputStyle}
      />
      <Button
        label={t('done')}
        disabled={date < minDate || date > maxDate}
        onPress={() => onSelect(date)}
      />
    </Sheet>
  );
}
