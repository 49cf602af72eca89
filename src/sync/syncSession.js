import { ApiError } from '../api/ApiError';
import { createAccountCache } from './accountCache';
import { createChangeFeed, readAndRepairStorage } from './changeFeed';
import { createUserStorage } from './jsonStorage';
import { createPdfStore } from './pdfStore';
import { createRecordStore } from './recordStore';
import { replayQueue } from './replayQueue';
import { createServerClock } from './serverClock';
import { createSyncScheduler } from './syncScheduler';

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
        accountCache.invalidateAccount();
      }
      onRecordsChange(records);
    },
  });
  const pdfStore = createPdfStore({ ...storage, api, pdfDirectory });
  const changeFeed = createChangeFeed({ ...storage, api, recordStore });
  const { requestSync, waitUntilIdle } = createSyncScheduler(runSync, signal);

  async function runSync() {
    try {
      const rejections = await replayQueue({ api, recordStore, pdfStore });
      await changeFeed.pullChanges();
      await accountCache.refreshStaleAccount();
      await serverClock.persistOffset();
      onStatusChange({ failure: null, hasPulled: true, rejections });
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      if (error.isSessionEnded) onSessionEnd(error);
      else onStatusChange({ failure: error instanceof ApiError ? 'offline' : 'storage' });
      return false;
    }
  }

  function requestFullSync() {
    accountCache.invalidateAccount();
    return requestSync();
  }

  onStatusChange({ wasRepaired });
  api.subscribeToChanges({
    onChange: (topic) => (topic === 'records' ? requestSync() : requestFullSync()),
    onConnectionChange: requestFullSync,
  });

  return {
    api,
    requestFullSync,
    hasPulled: changeFeed.hasPulled,
    updateAccount: accountCache.updateAccount,
    hasPdf: pdfDirectory.hasFile,
    loadPdfUri: pdfStore.loadPdfUri,
    readPdf: pdfDirectory.readFile,

    async saveRecord(record) {
      await recordStore.saveRecord(record);
      requestSync();
    },

    async savePdf(key, bytes) {
      await pdfStore.savePdf(key, bytes);
      requestSync();
    },

    countPendingItems: () =>
      recordStore.listPendingRecords().length + pdfStore.listPendingKeys().length,

    /** Resolves once no request or write of this session can run any more. */
    async close() {
      abortController.abort();
      await waitUntilIdle();
      await recordStore.waitForWrites();
    },

    async deleteLocalData() {
      await userStorage.removeAll();
      await pdfDirectory.deleteAllFiles();
    },
  };
}
