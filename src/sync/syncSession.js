import { ApiError } from '../api/ApiError';
import { SaveError } from './SaveError';
import { createAccountCache } from './accountCache';
import { createChangeFeed, readAndRepairStorage } from './changeFeed';
import { createUserStorage } from './jsonStorage';
import { createOperationTracker } from './operationTracker';
import { createPdfStore } from './pdfStore';
import { createRecordStore } from './recordStore';
import { replayQueue, SEND_FAILED_CODE } from './replayQueue';
import { createServerClock } from './serverClock';
import { createSyncScheduler } from './syncScheduler';

function classifyFailure(error) {
  if (error instanceof ApiError) return 'offline';
  return error instanceof SaveError ? 'storage' : 'unexpected';
}

/**
 * Loads one user's data from the device and keeps it in sync with the server until closed.
 *
 * `listeners` receives `onRecordsChange(records)`, `onAccountChange(account)`,
 * `onStatusChange({failure?, hasPulled?, rejections?, wasRepaired?})` and `onSessionEnd(apiError)`.
 */
export async function openSyncSession({ services, userId, token, listeners }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const userStorage = createUserStorage(services.asyncStorage, userId);
  const pdfDirectory = services.openPdfDirectory(userId);
  const { storedValues, wasRepaired } = await readAndRepairStorage(userStorage);
  const storage = { userStorage, storedValues };

  const serverClock = createServerClock({ ...storage, clock: services.clock });
  const api = services.createApi({ token, signal, onServerTime: serverClock.setTime });
  const { onRecordsChange, onAccountChange, onStatusChange, onSessionEnd } = listeners;
  const accountCache = createAccountCache({ ...storage, api, onAccountChange });
  const recordStore = createRecordStore({
    ...storage,
    serverClock,
    onRecordsChange(records) {
      // The server derives the monitor's missingPrerequisites from these two types.
      if (records.some(({ type }) => type === 'asset' || type === 'beneficiary')) {
        accountCache.invalidateFields(['monitor']);
      }
      onRecordsChange(records);
    },
  });
  const pdfStore = createPdfStore({ ...storage, api, pdfDirectory });
  const changeFeed = createChangeFeed({ ...storage, api, recordStore });
  const { requestSync, waitUntilIdle } = createSyncScheduler(runSync, signal);
  const { trackOperation, waitForOperations } = createOperationTracker(signal);

  async function runSync() {
    try {
      const rejections = await replayQueue({ api, recordStore, pdfStore, changeFeed });
      await changeFeed.pullChanges();
      // The plan opens with the account's fields, or without them if their requests fail.
      await accountCache.refreshStaleFields().finally(() => onStatusChange({ hasPulled: true }));
      await pdfStore.deleteUnusedPdfs(recordStore.getPdfKeys());
      await accountCache.persistAccount();
      await serverClock.persistOffset();
      onStatusChange({ failure: null, rejections });
      return rejections.every(({ code }) => code !== SEND_FAILED_CODE);
    } catch (error) {
      if (signal.aborted) return false;
      if (error.isSessionEnded) onSessionEnd(error);
      else onStatusChange({ failure: classifyFailure(error) });
      return false;
    }
  }

  function requestFullSync() {
    accountCache.invalidateFields();
    return requestSync();
  }

  onStatusChange({ wasRepaired });
  api.subscribeToChanges({
    onChange: (topic) => (topic === 'records' ? requestSync() : requestFullSync()),
    onConnectionChange: requestFullSync,
  });

  return {
    api,
    token,
    userId,
    requestFullSync,
    hasPulled: changeFeed.hasPulled,
    isClosed: () => signal.aborted,
    loadPdf: trackOperation(pdfStore.loadPdf),
    discardCorruptPdf: trackOperation(pdfStore.discardCorruptPdf),
    countPdfs: () => recordStore.getPdfKeys().size,

    saveRecord: trackOperation(async (record, options) => {
      await recordStore.saveRecord(record, options);
      requestSync();
    }),

    savePdf: trackOperation(async (key, bytes) => {
      await pdfStore.savePdf(key, bytes);
      requestSync();
    }),

    updateAccount: trackOperation(async (fields) => {
      accountCache.updateAccount(fields);
      // The server has accepted `fields`, so a sync reports and retries a failure to cache them.
      await accountCache.persistAccount().catch(() => {
        requestSync();
      });
    }),

    countPendingItems: () =>
      recordStore.listPendingRecords().length + pdfStore.listPendingKeys().length,

    /** Resolves once no request or write of this session can run any more. */
    async close() {
      abortController.abort();
      await Promise.all([waitUntilIdle(), waitForOperations()]);
    },
  };
}
