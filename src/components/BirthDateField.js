import { subYears } from 'date-fns/subYears';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatCalendarDate, parseCalendarDate } from '../lib/dates';
import { selectCurrentDate } from '../redux/deviceSlice';
import { DateField } from './ui';

const MIN_BIRTH_DATE = '1900-01-01';

/** A DateField for a date of birth. An empty field's picker opens at `typicalAge` years ago. */
export function BirthDateField({ typicalAge = 40, ...props }) {
  const { t } = useTranslation();
  const currentDate = useSelector(selectCurrentDate);
  const initialDate = formatCalendarDate(subYears(parseCalendarDate(currentDate), typicalAge));

  return (
    <DateField
      label={t('dateOfBirth')}
      initialDate={initialDate}
      minDate={MIN_BIRTH_DATE}
      maxDate={currentDate}
      {...props}
    />
  );
}
