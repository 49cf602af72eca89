import { SaveError } from './SaveError';

/** Tracks a session's operations, so that none of them writes to the device after a wipe. */
export function createOperationTracker(signal) {
  const runningOperations = new Set();

  return {
    /** Returns a function that calls `operation`, or rejects once `signal` is aborted. */
    trackOperation:
      (operation) =>
      async (...parameters) => {
        if (signal.aborted) throw new SaveError('unauthorized');
        const result = operation(...parameters);
        runningOperations.add(result);
        try {
          return await result;
        } finally {
          runningOperations.delete(result);
        }
      },

    waitForOperations: () => Promise.allSettled([...runningOperations]),
  };
}
