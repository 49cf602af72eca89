import { calculateAge, formatCalendarDate, formatLongDate } from './dates';

// The "test:app" script sets TZ=America/Los_Angeles, where a UTC conversion changes the day.

it('keeps the local day of an evening timestamp', () => {
  expect(formatCalendarDate(new Date(2027, 0, 9, 21))).toBe('2027-01-09');
});

it('formats a calendar date without shifting the day', () => {
  expect(formatLongDate('2009-01-10')).toBe('January 10, 2009');
});

it.each([
  ['2009-01-10', 17],
  ['2009-01-09', 18],
  ['1948-03-02', 78],
])('calculates the age on 2027-01-09 for %s as %i', (dob, expected) => {
  expect(calculateAge(dob, '2027-01-09')).toBe(expected);
});
