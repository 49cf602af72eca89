import { formatISO } from 'date-fns/formatISO';

import { formatCalendarDate } from './dates';

/** Returns the JSON export as `{fileName, mimeType, bytes}`. `time` is in epoch milliseconds. */
export function buildExportFile({ plan, monitor, entitlements, time }) {
  const content = {
    formatVersion: 1,
    // With the local offset, because the render command takes this date as the planner's today.
    exportedAt: formatISO(time),
    ...plan,
    monitor,
    entitlements,
  };
  return {
    fileName: `Heirwell export ${formatCalendarDate(time)}.json`,
    mimeType: 'application/json',
    bytes: new TextEncoder().encode(JSON.stringify(content, null, 2)),
  };
}
