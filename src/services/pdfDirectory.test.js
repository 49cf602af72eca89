import { File } from 'expo-file-system';

import { openPdfDirectory } from './pdfDirectory';

const directory = openPdfDirectory('elena');

afterEach(() => directory.deleteAllFiles());

it("stores a PDF in the user's own directory", async () => {
  await directory.writeFile('will', Uint8Array.of(1, 2));

  expect(await directory.readFile('will')).toEqual(Uint8Array.of(1, 2));
  expect(await directory.getFileUri('will')).toBe('file:///mock/document/pdfs/elena/will.pdf');
});

it('leaves no truncated PDF when a write fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially() {
    this.create();
    throw new Error('No space left on device');
  });

  await expect(directory.writeFile('will', Uint8Array.of(1, 2))).rejects.toThrow('No space left');
  expect(await directory.hasFile('will')).toBe(false);
});

it('rejects a write that is truncated without an error', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeFirstByte(bytes) {
    write.call(this, bytes.slice(0, 1));
  });

  await expect(directory.writeFile('will', Uint8Array.of(1, 2))).rejects.toThrow('Incomplete');
});

it('deletes only the files that the predicate selects', async () => {
  await directory.writeFile('old', Uint8Array.of(1));
  await directory.writeFile('new', Uint8Array.of(2));

  await directory.deleteFiles((key) => key === 'old');

  expect([await directory.hasFile('old'), await directory.hasFile('new')]).toEqual([false, true]);
});

it('has nothing to delete before the first write', async () => {
  await expect(directory.deleteFiles(() => true)).resolves.toBeUndefined();
});

it("deletes one user's files and keeps another's", async () => {
  const otherDirectory = openPdfDirectory('david');
  await directory.writeFile('will', Uint8Array.of(1));
  await otherDirectory.writeFile('will', Uint8Array.of(2));

  await directory.deleteAllFiles();

  expect(await directory.hasFile('will')).toBe(false);
  expect(await otherDirectory.hasFile('will')).toBe(true);
});
