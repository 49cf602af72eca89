import { throwStorageError } from './SaveError';
import { isValidStoredValue } from './storageSchemas';

// The format version is part of every key. A new format reads the old keys and migrates them.
const KEY_PREFIX = 'heirwell:v1:';

/** Returns undefined when `json` is malformed or does not have the shape that `name` requires. */
function parseValue(name, json) {
  try {
    const value = JSON.parse(json);
    return isValidStoredValue(name, value) ? value : undefined;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** Stores JSON values in AsyncStorage under keys that start with `namespace`. */
function createJsonStorage(asyncStorage, namespace) {
  const prefix = `${KEY_PREFIX}${namespace}:`;

  async function listKeys() {
    return (await asyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  function writeValues(entries) {
    const keyValuePairs = entries.map(([name, value]) => [prefix + name, JSON.stringify(value)]);
    return asyncStorage.multiSet(keyValuePairs).catch(throwStorageError);
  }

  return {
    /** Returns `values`, a Map by name, and the `corruptNames` that could not be parsed. */
    async readAll() {
      const values = new Map();
      const corruptNames = [];
      for (const [key, json] of await asyncStorage.multiGet(await listKeys())) {
        const name = key.slice(prefix.length);
        const value = parseValue(name, json);
        if (value === undefined) corruptNames.push(name);
        else values.set(name, value);
      }
      return { values, corruptNames };
    },
    writeValue: (name, value) => writeValues([[name, value]]),
    writeValues,
    removeValue: (name) => asyncStorage.removeItem(prefix + name),
    removeAll: async () => {
      await Promise.all((await listKeys()).map((key) => asyncStorage.removeItem(key)));
    },
  };
}

export function createDeviceStorage(asyncStorage) {
  return createJsonStorage(asyncStorage, 'device');
}

export function createUserStorage(asyncStorage, userId) {
  return createJsonStorage(asyncStorage, `user:${userId}`);
}

export function filterValuesByPrefix(values, namePrefix) {
  return [...values].filter(([name]) => name.startsWith(namePrefix)).map(([, value]) => value);
}
