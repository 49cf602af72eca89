import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { print } from './print';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

describe('printHtml', () => {
  const outputFile = new File(Paths.cache, 'output.pdf');

  beforeEach(() => {
    outputFile.write(Uint8Array.of(1, 2, 3));
    printToFileAsync.mockResolvedValue({ uri: outputFile.uri });
  });

  it('sets one-inch margins in the form that the platform honors', async () => {
    await print.printHtml('<head></head>');

    expect(printToFileAsync).toHaveBeenCalledWith(
      Platform.select({
        ios: {
          html: '<head><style>html{font-size:15px}</style></head>',
          margins: { top: 72, right: 72, bottom: 72, left: 72 },
        },
        android: {
          html: '<head><style>@page{size:letter;margin:1in}</style></head>',
          textZoom: 100,
        },
      }),
    );
  });

  it('resolves to the bytes and leaves no file in the cache', async () => {
    expect(await print.printHtml('')).toEqual(Uint8Array.of(1, 2, 3));
    expect(outputFile.exists).toBe(false);
  });

  it('rejects when rendering fails', async () => {
    printToFileAsync.mockRejectedValue({ code: 'ERR_PDF_NOT_RENDERED' });

    await expect(print.printHtml('')).rejects.toEqual({ code: 'ERR_PDF_NOT_RENDERED' });
  });
});

describe('printPdf', () => {
  it('opens the print dialog for the URI', async () => {
    await print.printPdf('file:///will.pdf');

    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///will.pdf' });
  });

  it('resolves when the dialog is cancelled', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(print.printPdf('file:///will.pdf')).resolves.toBeUndefined();
  });

  it('rejects when the job fails', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(print.printPdf('file:///will.pdf')).rejects.toEqual({
      code: 'ERR_PRINTING_JOB_FAILED',
    });
  });
});
