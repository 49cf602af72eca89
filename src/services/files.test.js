import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { fileName: 'Will.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2) };

describe('saveFile', () => {
  const directory = new Directory(Paths.document, 'picked');
  const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');
  const readFile = (fileName) => new File(directory, fileName).bytes();

  beforeEach(() => {
    directory.create();
    pickDirectory.mockResolvedValue(directory);
  });

  afterEach(() => directory.delete());

  it('writes the bytes to the picked directory', async () => {
    expect(await files.saveFile(file)).toBe('saved');
    expect(await readFile('Will.pdf')).toEqual(Uint8Array.of(1, 2));
  });

  it('numbers the name instead of replacing an existing file', async () => {
    await files.saveFile(file);

    await files.saveFile({ ...file, bytes: Uint8Array.of(3) });

    expect(await readFile('Will.pdf')).toEqual(Uint8Array.of(1, 2));
    expect(await readFile('Will (2).pdf')).toEqual(Uint8Array.of(3));
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'resolves to cancelled on %s',
    async (code) => {
      pickDirectory.mockRejectedValue({ code });

      expect(await files.saveFile(file)).toBe('cancelled');
    },
  );

  it('rejects when the directory cannot be written', async () => {
    jest.spyOn(directory, 'createFile').mockImplementationOnce(() => {
      throw new Error('Read-only directory');
    });

    await expect(files.saveFile(file)).rejects.toThrow('Read-only directory');
  });
});

describe('shareFile', () => {
  it('shares a copy under the file name', async () => {
    await files.shareFile(file);

    const uri = 'file:///mock/cache/temporary/Will.pdf';
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/pdf' });
    expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2));
  });

  it('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce({ code: 'ERR_SHARING_FAILED' });

    await expect(files.shareFile(file)).rejects.toEqual({ code: 'ERR_SHARING_FAILED' });
  });
});

it('deletes shared copies and print output from the cache', async () => {
  await files.shareFile(file);
  new File(Paths.cache, 'Print', 'part.pdf').create({ intermediates: true });

  await files.deleteTemporaryFiles();

  expect(Paths.cache.list()).toEqual([]);
});
