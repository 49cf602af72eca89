import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet, showErrorToast } from '../components/ui';
import { formatCalendarDate, parseCalendarDate } from '../lib/dates';
import { useTheme } from '../styles/theming';

// Without `minimumDate`, Android's picker blocks the years before 1970.
function getPickerOptions({ minDate, maxDate }) {
  return {
    mode: 'date',
    display: 'spinner',
    minimumDate: parseCalendarDate(minDate),
    maximumDate: parseCalendarDate(maxDate),
  };
}

function AndroidDatePicker({ initialDate, minDate, maxDate, onSelect, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions({ minDate, maxDate }),
      value: parseCalendarDate(initialDate),
      onValueChange: (event, date) => onSelect(formatCalendarDate(date)),
      onDismiss,
      onError: (error) => {
        showErrorToast(error);
        onDismiss();
      },
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker({ title, initialDate, minDate, maxDate, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [date, setDate] = useState(() => parseCalendarDate(initialDate));

  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        {...getPickerOptions({ minDate, maxDate })}
        value={date}
        onValueChange={(event, selectedDate) => setDate(selectedDate)}
        themeVariant={theme.name}
        style={styles.picker}
      />
      <Button label={t('done')} onPress={() => onSelect(formatCalendarDate(date))} />
    </Sheet>
  );
}

/** Open while mounted. Every date is a yyyy-MM-dd string. */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
