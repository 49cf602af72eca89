import { Mutex } from 'async-mutex';

import { MAX_PDF_BYTES } from '../constants/limits';
import { SaveError, throwStorageError } from './SaveError';
import { filterValuesByPrefix } from './jsonStorage';

const NAME_PREFIX = 'upload:';

/** Holds one user's PDFs on the device, with the queue of those that the server lacks. */
export function createPdfStore({ api, pdfDirectory, userStorage, storedValues }) {
  const pendingKeys = new Set(filterValuesByPrefix(storedValues, NAME_PREFIX));
  const corruptKeys = new Set();
  // Keeps deleteUnusedPdfs from deleting a file that is written but not yet queued.
  const directoryMutex = new Mutex();

  return {
    savePdf: (key, bytes) =>
      directoryMutex.runExclusive(async () => {
        if (bytes.length > MAX_PDF_BYTES) throw new SaveError('payload_too_large');
        await pdfDirectory.writeFile(key, bytes).catch(throwStorageError);
        await userStorage.writeValue(NAME_PREFIX + key, key);
        pendingKeys.add(key);
      }),

    /** Resolves to `{uri, bytes}`, or to null if the PDF is corrupt or needs a refused download. */
    async loadPdf(key, { canDownload }) {
      if (corruptKeys.has(key)) return null;
      if (!(await pdfDirectory.hasFile(key))) {
        if (!canDownload) return null;
        await pdfDirectory.writeFile(key, await api.getFile(key));
      }
      return { uri: await pdfDirectory.getFileUri(key), bytes: await pdfDirectory.readFile(key) };
    },

    /** The server's copy may be corrupt too, so it is not downloaded before the next launch. */
    async discardCorruptPdf(key) {
      corruptKeys.add(key);
      await pdfDirectory.deleteFiles((fileKey) => fileKey === key);
    },

    deleteUnusedPdfs: (referencedKeys) =>
      directoryMutex.runExclusive(() =>
        pdfDirectory.deleteFiles((key) => !referencedKeys.has(key) && !pendingKeys.has(key)),
      ),

    async uploadPdf(key) {
      if (await pdfDirectory.hasFile(key)) await api.putFile(key, await pdfDirectory.readFile(key));
      await userStorage.removeValue(NAME_PREFIX + key);
      pendingKeys.delete(key);
    },

    listPendingKeys: () => [...pendingKeys],
  };
}
