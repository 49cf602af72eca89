import { Directory, File, Paths } from 'expo-file-system';

import { writeBytes } from './writeBytes';

/** Returns the private directory that holds the PDFs of `userId`. */
export function openPdfDirectory(userId) {
  const directory = new Directory(Paths.document, 'pdfs', userId);
  const getFile = (key) => new File(directory, `${key}.pdf`);

  return {
    hasFile: async (key) => getFile(key).exists,
    getFileUri: async (key) => getFile(key).uri,
    readFile: (key) => getFile(key).bytes(),

    // Written under a temporary name, so that a full disk never leaves a truncated PDF at `key`.
    async writeFile(key, bytes) {
      directory.create({ intermediates: true, idempotent: true });
      const temporaryFile = new File(directory, `${key}.tmp`);
      writeBytes(temporaryFile, bytes);
      await temporaryFile.move(getFile(key), { overwrite: true });
    },

    /** Deletes each file, complete or temporary, for which `shouldDelete(key)` is true. */
    async deleteFiles(shouldDelete) {
      if (!directory.exists) return;
      for (const file of directory.list()) {
        if (shouldDelete(file.name.split('.')[0])) file.delete();
      }
    },

    async deleteAllFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
