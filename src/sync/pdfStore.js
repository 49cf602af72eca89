import { throwStorageError } from './SaveError';
import { filterValuesByPrefix } from './jsonStorage';

const NAME_PREFIX = 'upload:';

/** Holds one user's PDFs on the device, with the queue of those that the server lacks. */
export function createPdfStore({ api, pdfDirectory, userStorage, storedValues }) {
  const pendingKeys = new Set(filterValuesByPrefix(storedValues, NAME_PREFIX));

  return {
    async savePdf(key, bytes) {
      await pdfDirectory.writeFile(key, bytes).catch(throwStorageError);
      await userStorage.writeValue(NAME_PREFIX + key, key);
      pendingKeys.add(key);
    },

    /** Returns the local URI of the PDF, after downloading it if this device lacks it. */
    async loadPdfUri(key) {
      if (!(await pdfDirectory.hasFile(key))) {
        await pdfDirectory.writeFile(key, await api.getFile(key)).catch(throwStorageError);
      }
      return pdfDirectory.getFileUri(key);
    },

    async uploadPdf(key) {
      if (await pdfDirectory.hasFile(key)) await api.putFile(key, await pdfDirectory.readFile(key));
      await userStorage.removeValue(NAME_PREFIX + key);
      pendingKeys.delete(key);
    },

    listPendingKeys: () => [...pendingKeys],
  };
}
