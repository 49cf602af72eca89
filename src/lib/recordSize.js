import { MAX_RECORD_BYTES } from '../constants/limits';

export function isWithinRecordSize(data) {
  // The server measures the whole body of PUT /records, and every stamp has the same length.
  const body = JSON.stringify({ updatedAt: new Date(0), data });
  return new TextEncoder().encode(body).length <= MAX_RECORD_BYTES;
}
