import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onSelect = jest.fn();
const onDismiss = jest.fn();

// Android opens a system dialog, and iOS shows a wheel inside the app's sheet.
const nativePicker = Platform.select({
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    selectDate: (date) => nativePicker.getOptions().onValueChange({}, date),
    cancelSelection: () => nativePicker.getOptions().onDismiss(),
  },
  ios: {
    getOptions: () => DateTimePicker.mock.lastCall[0],
    selectDate(date) {
      act(() => nativePicker.getOptions().onValueChange({}, date));
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    cancelSelection: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
});

beforeEach(() => {
  render(
    <DatePicker
      title="Date of birth"
      initialDate="1987-01-09"
      minDate="1900-01-01"
      maxDate="2027-01-09"
      onSelect={onSelect}
      onDismiss={onDismiss}
    />,
  );
});

it('opens on local midnight of initialDate', () => {
  expect(nativePicker.getOptions().value).toEqual(new Date(1987, 0, 9));
});

it('keeps the local date of a selection made at 21:00', () => {
  nativePicker.selectDate(new Date(2009, 0, 10, 21));

  expect(onSelect).toHaveBeenCalledWith('2009-01-10');
});

it('sets both bounds, so that the years before 1970 are offered', () => {
  expect(nativePicker.getOptions()).toMatchObject({
    minimumDate: new Date(1900, 0, 1),
    maximumDate: new Date(2027, 0, 9),
  });
});

it('accepts a date before 1970', () => {
  nativePicker.selectDate(new Date(1948, 2, 2));

  expect(onSelect).toHaveBeenCalledWith('1948-03-02');
});

it('closes without a selection on cancel', () => {
  nativePicker.cancelSelection();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});

// The iOS wheel is a view, and has no failure callback.
if (Platform.OS === 'android') {
  it('closes with a message when the dialog cannot open', () => {
    const showToast = jest.spyOn(Toast, 'show');

    nativePicker.getOptions().onError(new Error('Missing activity'));

    expect(showToast.mock.lastCall[0].text1).toBe('That didn’t work. Please try again.');
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
}
