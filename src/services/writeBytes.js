/** Writes `bytes` to `file`. On a full disk, Android writes a part of them without an error. */
export function writeBytes(file, bytes) {
  file.write(bytes);
  if (file.size !== bytes.length) {
    throw new Error(`Incomplete write: size=${file.size}, expected ${bytes.length}`);
  }
}
