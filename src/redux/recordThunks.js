import { MAX_RECORD_BYTES, MAX_RECORD_COUNTS } from '../constants/limits';
import { PROFILE_ID } from '../constants/records';
import { SaveError } from '../sync/SaveError';
import { selectProfile } from './recordSelectors';

export function assertRecordSize(data) {
  if (new TextEncoder().encode(JSON.stringify(data)).length > MAX_RECORD_BYTES) {
    throw new SaveError('payload_too_large');
  }
}

function assertWithinLimits(dataById, { type, id, data }) {
  if (!dataById[id] && Object.keys(dataById).length >= (MAX_RECORD_COUNTS[type] ?? Infinity)) {
    throw new SaveError(`${type}_limit_reached`);
  }
  assertRecordSize(data);
}

/** Replaces the record, or creates it when it has no `id`. Resolves to the id once stored. */
export function saveRecord(type, { id, ...data }) {
  return async (dispatch, getState, { services, syncSession }) => {
    const record = { type, id: id ?? services.createId(), data };
    assertWithinLimits(getState().records[type], record);
    await syncSession.saveRecord(record);
    return record.id;
  };
}

export function deleteRecord(type, id) {
  return (dispatch, getState, { syncSession }) => syncSession.saveRecord({ type, id, data: null });
}

export function updateProfile(fields) {
  return (dispatch, getState) =>
    dispatch(saveRecord('profile', { ...selectProfile(getState()), ...fields, id: PROFILE_ID }));
}
