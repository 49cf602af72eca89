/** A save that the device refused. `code` is a key of locales/en/errors.json. */
export class SaveError extends Error {
  constructor(code, options) {
    super(`Save failed with code=${code}`, options);
    this.name = 'SaveError';
    this.code = code;
  }
}

export function throwStorageError(cause) {
  throw new SaveError('storage_failed', { cause });
}
