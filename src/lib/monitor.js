import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';

import { formatList, getFirstName } from './names';

export const INTERVAL_DAY_COUNTS = [30, 60, 90];
export const GRACE_DAY_COUNTS = [7, 14];
export const MAX_VERIFIER_COUNT = 2;

export function isMonitorRunning(monitor) {
  return Boolean(monitor?.enabled) && monitor.state !== 'triggered';
}

/** Returns the body of PUT /monitor, which refuses any other field. */
export function getMonitorSettings({ enabled, intervalDays, graceDays, verifiers }) {
  const contacts = verifiers.map(({ name, email, phone }) => ({ name, email, phone }));
  return { enabled, intervalDays, graceDays, verifiers: contacts };
}

/** Counts from the later clock: a cached `currentTime` is stale, and a phone's can be behind. */
export function countDaysUntilDue({ nextDue, currentTime }, currentDate) {
  const today = max([parseISO(currentTime), parseISO(currentDate)]);
  return differenceInCalendarDays(parseISO(nextDue), today);
}

/** Returns checkin_due from the due date on, although the hourly job or the cache says active. */
export function getDisplayState(monitor, currentDate) {
  const isDue = monitor.state === 'active' && countDaysUntilDue(monitor, currentDate) <= 0;
  return isDue ? 'checkin_due' : monitor.state;
}

/** Returns one time a day, later than `time`, from `nextDue` until the verifiers are asked. */
export function listReminderTimes({ nextDue, graceDays }, time) {
  // The grace period starts one day after nextDue, and both ends of the range are included.
  return Array.from(
    { length: graceDays + 2 },
    (_, dayIndex) => Date.parse(nextDue) + dayIndex * millisecondsInDay,
  ).filter((reminderTime) => reminderTime > time);
}

export function formatVerifierNames(verifiers) {
  return formatList(verifiers.map(({ name }) => getFirstName(name)));
}
