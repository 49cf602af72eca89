import { z } from 'zod';

import { formatCalendarDate } from './dates';
import { optionalTextSchema } from './fieldSchemas';

const MIN_SIGNING_DATE = '2000-01-01';

export const signedCopySchema = z.object({
  signedOn: z.iso.date(),
  originalLocation: optionalTextSchema.refine(Boolean, 'locationRequired'),
});

/**
 * Returns the `{minDate, maxDate}` of the copy `signedCopyId`, or of a new copy of a document
 * generated at `generatedAt`. The latest date decides which copy governs, so the range keeps the
 * order of `signedCopies`, which is newest first.
 */
export function getSigningDateRange({ signedCopies, signedCopyId, generatedAt, currentDate }) {
  const index = signedCopies.findIndex(({ id }) => id === signedCopyId);
  const maxDate = signedCopies[index - 1]?.signedOn ?? currentDate;
  const lowerBounds = [signedCopies[index + 1]?.signedOn ?? MIN_SIGNING_DATE];
  if (generatedAt) lowerBounds.push(formatCalendarDate(Date.parse(generatedAt)));
  const minDate = lowerBounds.sort().at(-1);
  // Another device's clock can put `generatedAt` after `currentDate`.
  return { minDate: minDate < maxDate ? minDate : maxDate, maxDate };
}
