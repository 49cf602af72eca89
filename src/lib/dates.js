import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a yyyy-MM-dd string. parseISO reads it as local midnight, whereas
// `new Date(string)` reads it as UTC and shifts the day in western time zones.

export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

/** Returns the local calendar date of `date`, a Date or epoch milliseconds. */
export function formatCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

export function calculateAge(dob, currentDate) {
  return differenceInYears(parseISO(currentDate), parseISO(dob));
}

/** Formats a calendar date or an ISO timestamp as "January 6, 2027". */
export function formatLongDate(isoText) {
  return format(parseISO(isoText), 'MMMM d, yyyy');
}

/** Formats a calendar date or an ISO timestamp as "Jan 6, 2027". */
export function formatMediumDate(isoText) {
  return format(parseISO(isoText), 'MMM d, yyyy');
}

/** Formats a calendar date or an ISO timestamp as "January 6". */
export function formatMonthDay(isoText) {
  return format(parseISO(isoText), 'MMMM d');
}

/** Formats a calendar date or an ISO timestamp as "Jan 6". */
export function formatShortDate(isoText) {
  return format(parseISO(isoText), 'MMM d');
}
