import { MAX_RECORD_BYTES, MAX_TEXT_LENGTH } from '../../constants/limits';

// The rest of the record holds the answers, whose message the snapshot repeats.
const MAX_SNAPSHOT_BYTES = MAX_RECORD_BYTES - 30_000;

function isOversized(input) {
  return new TextEncoder().encode(JSON.stringify(input)).length > MAX_SNAPSHOT_BYTES;
}

/** Counts code points, so that a surrogate pair is never split. */
function truncateText(text, maxLength) {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : text;
}

/**
 * Halves the longest asset notes in `input` until it fits in one record. The notes of a full plan
 * alone exceed MAX_RECORD_BYTES, and nothing may block the estate plan.
 */
export function truncateNotesToFit(input, maxLength = MAX_TEXT_LENGTH) {
  if (maxLength === 0 || !isOversized(input)) return input;
  const halfLength = Math.floor(maxLength / 2);
  const assets = input.assets.map((asset) => ({
    ...asset,
    notes: asset.notes && truncateText(asset.notes, halfLength),
  }));
  return truncateNotesToFit({ ...input, assets, hasTruncatedNotes: true }, halfLength);
}
