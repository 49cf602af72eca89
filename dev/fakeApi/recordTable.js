import { ApiError } from '../../src/api/ApiError';
import { FULL_SHARE, sumShares } from '../../src/lib/allocations';

const PAGE_SIZE = 200;

function createValidationError(fieldErrors) {
  return new ApiError({ status: 422, code: 'invalid_request', fieldErrors });
}

/** One user's records, with the server's rules for stamps, tombstones and revisions. */
export function createRecordTable(clock) {
  const changesByKey = new Map();
  let revision = 0;
  const findChange = (type, id) => changesByKey.get(`${type}:${id}`);

  function serializeChange(change) {
    if (change.type !== 'asset' || change.data === null) return change;
    const allocations = change.data.allocations.filter(
      ({ beneficiaryId }) => findChange('beneficiary', beneficiaryId).data !== null,
    );
    return { ...change, data: { ...change.data, allocations } };
  }

  function validateRecord({ type, data }) {
    if (data === null && ['profile', 'document'].includes(type)) {
      throw createValidationError({ type: [`A ${type} record cannot be deleted.`] });
    }
    const allocations = data?.allocations ?? [];
    if (sumShares(allocations) > FULL_SHARE) {
      throw createValidationError({ 'data.allocations': ['The total exceeds 100.'] });
    }
    if (allocations.some(({ beneficiaryId }) => !findChange('beneficiary', beneficiaryId))) {
      throw createValidationError({ 'data.allocations': ['Unknown beneficiaryId.'] });
    }
  }

  return {
    /** Returns the winning change. Null `data` is a delete. */
    writeRecord({ type, id, updatedAt: clientUpdatedAt, data }) {
      validateRecord({ type, data });
      const updatedAt = new Date(
        Math.min(Date.parse(clientUpdatedAt), clock.getTime()),
      ).toISOString();
      const storedChange = findChange(type, id);
      const isWinner =
        !storedChange ||
        (storedChange.data !== null && (data === null || updatedAt > storedChange.updatedAt));
      if (isWinner) {
        revision += 1;
        changesByKey.set(`${type}:${id}`, { type, id, revision, updatedAt, data });
      }
      return serializeChange(findChange(type, id));
    },

    /** Returns the live records of `type`, as `[{id, ...data}]`. */
    listRecords: (type) =>
      [...changesByKey.values()]
        .filter((change) => change.type === type && change.data !== null)
        .map((change) => ({ id: change.id, ...serializeChange(change).data })),

    getChanges(sinceRevision) {
      const laterChanges = [...changesByKey.values()]
        .filter((change) => change.revision > sinceRevision)
        .sort((first, second) => first.revision - second.revision);
      const changes = laterChanges.slice(0, PAGE_SIZE).map(serializeChange);
      const hasMore = laterChanges.length > PAGE_SIZE;
      return { changes, revision: hasMore ? changes.at(-1).revision : revision, hasMore };
    },
  };
}
