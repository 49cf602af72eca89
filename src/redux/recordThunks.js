import { MAX_RECORD_COUNTS } from '../constants/limits';
import { PROFILE_ID } from '../constants/records';
import { isWithinRecordSize } from '../lib/recordSize';
import { SaveError } from '../sync/SaveError';
import { selectProfile } from './recordSelectors';
import { requireSyncSession } from './sessionThunks';

export function assertRecordSize(data) {
  if (!isWithinRecordSize(data)) throw new SaveError('payload_too_large');
}

function assertWithinLimits(dataById, { type, id, data }) {
  if (!dataById[id] && Object.keys(dataById).length >= (MAX_RECORD_COUNTS[type] ?? Infinity)) {
    throw new SaveError(`${type}_limit_reached`);
  }
  assertRecordSize(data);
}

/**
 * Replaces the record, or creates it when it has no `id`. Resolves to the id once stored.
 * `options` are those of `saveRecord` in sync/recordStore.js.
 */
export function saveRecord(type, { id, ...data }, options) {
  return async (dispatch, getState, context) => {
    const record = { type, id: id ?? context.services.createId(), data };
    assertWithinLimits(getState().records[type], record);
    await requireSyncSession(context).saveRecord(record, options);
    return record.id;
  };
}

export function deleteRecord(type, id) {
  return async (dispatch, getState, context) =>
    requireSyncSession(context).saveRecord({ type, id, data: null });
}

export function updateProfile(fields) {
  return (dispatch, getState) =>
    dispatch(saveRecord('profile', { ...selectProfile(getState()), ...fields, id: PROFILE_ID }));
}
