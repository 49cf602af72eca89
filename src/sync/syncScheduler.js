import { Mutex } from 'async-mutex';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

/** Runs `runSync` one call at a time, and again with backoff for as long as it resolves false. */
export function createSyncScheduler(runSync, signal) {
  const runMutex = new Mutex();
  let queuedRun = null;
  let backoffMs = INITIAL_BACKOFF_MS;
  let retryTimer;

  async function runAndScheduleRetry() {
    queuedRun = null;
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    if (await runSync()) {
      backoffMs = INITIAL_BACKOFF_MS;
    } else if (!signal.aborted) {
      retryTimer = setTimeout(requestSync, backoffMs);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    }
  }

  /** Resolves after a run that starts later than this call. Concurrent requests share that run. */
  function requestSync() {
    queuedRun ??= runMutex.runExclusive(runAndScheduleRetry);
    return queuedRun;
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  return { requestSync, waitUntilIdle: () => runMutex.waitForUnlock() };
}
