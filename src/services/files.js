import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { writeBytes } from './writeBytes';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
// expo-print writes here, and a file stays if the app is killed before print.js deletes it.
const PRINT_DIRECTORY_NAME = 'Print';
const PICKER_CANCELLED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

// iOS throws when the name exists.
function findUnusedName(directory, fileName) {
  const usedNames = new Set(directory.list().map((entry) => entry.name.normalize()));
  let name = fileName;
  for (let copyNumber = 2; usedNames.has(name.normalize()); copyNumber += 1) {
    name = fileName.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return name;
}

/** Writes `bytes` to the cache and resolves to the file's URI. */
async function writeTemporaryFile({ fileName, bytes }) {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  writeBytes(file, bytes);
  return file.uri;
}

export const files = {
  writeTemporaryFile,

  /** Saves to a directory that the user picks. Resolves to saved or cancelled. */
  async saveFile({ fileName, mimeType, bytes }) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      directory.createFile(findUnusedName(directory, fileName), mimeType).write(bytes);
      return 'saved';
    } catch (error) {
      if (PICKER_CANCELLED_CODES.includes(error.code)) return 'cancelled';
      throw error;
    }
  },

  /**
   * Resolves when the share sheet closes, which does not tell whether the file was sent. The
   * receiving app may read the file later, so it stays until `deleteTemporaryFiles`.
   */
  async shareFile({ fileName, mimeType, bytes }) {
    await shareAsync(await writeTemporaryFile({ fileName, bytes }), { mimeType });
  },

  async deleteTemporaryFiles() {
    for (const name of [TEMPORARY_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
