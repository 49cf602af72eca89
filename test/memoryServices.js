// In-memory implementations of the services that hold state. They need no React Native preset.

import { createMemoryFiles, createMemoryPrint } from './documentServices';

export const TEST_TIME = '2027-01-09T18:00:00.000Z';

/** A clock that advances 1 ms per reading, so that consecutive stamps differ as real ones do. */
export function createTestClock(isoTime = TEST_TIME) {
  let time = Date.parse(isoTime);
  return {
    getTime: () => (time += 1),
    advanceTime: (milliseconds) => (time += milliseconds),
  };
}

let idCount = 0;

/** Returns ids that sort in creation order and after the ids of the sample plans. */
function createSequentialId() {
  idCount += 1;
  return `z${String(idCount).padStart(6, '0')}`;
}

function createMemoryAsyncStorage() {
  const valuesByKey = new Map();
  return {
    valuesByKey,
    getAllKeys: async () => [...valuesByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => valuesByKey.set(key, value)),
    removeItem: async (key) => valuesByKey.delete(key),
  };
}

function createMemoryPdfDirectories() {
  const filesByUserId = new Map();
  return (userId) => {
    if (!filesByUserId.has(userId)) filesByUserId.set(userId, new Map());
    const filesByKey = filesByUserId.get(userId);
    return {
      filesByKey,
      hasFile: async (key) => filesByKey.has(key),
      getFileUri: async (key) => `file:///pdfs/${userId}/${key}.pdf`,
      readFile: async (key) => filesByKey.get(key),
      writeFile: async (key, bytes) => filesByKey.set(key, bytes),
      deleteFiles: async (shouldDelete) =>
        [...filesByKey.keys()].filter(shouldDelete).forEach((key) => filesByKey.delete(key)),
      deleteAllFiles: async () => filesByKey.clear(),
    };
  };
}

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => (storedToken = token),
    deleteToken: async () => (storedToken = null),
  };
}

/** Returns the services that the store and the sync layer use, for one device. */
export function createMemoryServices({ createApi, clock }) {
  return {
    asyncStorage: createMemoryAsyncStorage(),
    clock,
    createApi,
    createId: createSequentialId,
    files: createMemoryFiles(),
    openPdfDirectory: createMemoryPdfDirectories(),
    print: createMemoryPrint(),
    tokenStore: createMemoryTokenStore(),
  };
}
