import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';

import { RECORD_TYPES } from '../constants/records';
import { SaveError } from './SaveError';
import { filterValuesByPrefix } from './jsonStorage';

const NAME_PREFIX = 'record:';

function getRecordName({ type, id }) {
  return `${NAME_PREFIX}${type}:${id}`;
}

export function isTombstone(record) {
  return record?.data === null;
}

function shouldAdoptChange(record, change) {
  if (!record?.pending) return record?.revision !== change.revision;
  if (isTombstone(change)) return true;
  return !isTombstone(record) && change.updatedAt >= record.updatedAt;
}

/**
 * Holds one user's records, `{type, id, updatedAt, data, pending, revision?}`, in storage and in
 * memory. Storage is written first, so memory never shows a save that a restart would lose.
 */
export function createRecordStore({ userStorage, storedValues, serverClock, onRecordsChange }) {
  const recordsByName = new Map();
  const writeMutex = new Mutex();
  const findRecord = (reference) => recordsByName.get(getRecordName(reference));

  // Applied in memory on every load, so that deleting a beneficiary is one atomic storage write.
  function removeDeletedAllocations(record) {
    if (record.type !== 'asset' || isTombstone(record)) return record;
    const allocations = record.data.allocations.filter(
      ({ beneficiaryId }) => !isTombstone(findRecord({ type: 'beneficiary', id: beneficiaryId })),
    );
    if (allocations.length === record.data.allocations.length) return record;
    return { ...record, data: { ...record.data, allocations } };
  }

  function cacheRecords(records) {
    records.forEach((record) => recordsByName.set(getRecordName(record), record));
  }

  function publishRecords(records) {
    cacheRecords(records);
    const hasDeletedBeneficiary = records.some(
      (record) => record.type === 'beneficiary' && isTombstone(record),
    );
    const affectedRecords = hasDeletedBeneficiary ? [...recordsByName.values()] : records;
    const publishedRecords = affectedRecords.map(removeDeletedAllocations);
    cacheRecords(publishedRecords);
    onRecordsChange(publishedRecords);
  }

  async function writeRecords(records) {
    if (records.length === 0) return;
    await userStorage.writeValues(records.map((record) => [getRecordName(record), record]));
    publishRecords(records);
  }

  // Equal data keeps its identity, so that an acknowledgment renders no row again.
  function convertToRecord(change) {
    const currentData = findRecord(change)?.data;
    const data = isEqual(currentData, change.data) ? currentData : change.data;
    return { ...change, data, pending: false };
  }

  publishRecords(filterValuesByPrefix(storedValues, NAME_PREFIX));

  return {
    /**
     * Saves `data` as a pending record. Null `data` deletes the record, permanently. With
     * `isLowPriority`, the save takes the lowest valid stamp and so loses to another device's edit.
     */
    saveRecord: ({ type, id, data }, { isLowPriority = false } = {}) =>
      writeMutex.runExclusive(() => {
        const storedRecord = findRecord({ type, id });
        if (isTombstone(storedRecord) && data !== null) {
          throw new SaveError('record_deleted');
        }
        const minTime = storedRecord ? Date.parse(storedRecord.updatedAt) + 1 : 0;
        const time = isLowPriority ? minTime : Math.max(serverClock.getTime(), minTime);
        const updatedAt = new Date(time).toISOString();
        return writeRecords([{ type, id, updatedAt, data, pending: true }]);
      }),

    applyChanges: (changes) =>
      writeMutex.runExclusive(() =>
        writeRecords(
          changes
            .filter((change) => shouldAdoptChange(findRecord(change), change))
            .map(convertToRecord),
        ),
      ),

    /** Adopts the server's answer to `sentRecord`, unless a later edit was made while in flight. */
    acknowledgeRecord: (sentRecord, winningChange) =>
      writeMutex.runExclusive(async () => {
        const record = findRecord(sentRecord);
        if (record.updatedAt === sentRecord.updatedAt || shouldAdoptChange(record, winningChange)) {
          await writeRecords([convertToRecord(winningChange)]);
        }
      }),

    listPendingRecords() {
      const pendingRecords = [...recordsByName.values()].filter((record) => record.pending);
      return RECORD_TYPES.flatMap((type) =>
        pendingRecords.filter((record) => record.type === type),
      );
    },

    /** Returns the Set of the PDF keys that a record refers to. */
    getPdfKeys: () =>
      new Set([...recordsByName.values()].flatMap(({ data }) => data?.pdfFileKey ?? [])),
  };
}
