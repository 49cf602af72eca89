import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

const MARGIN_POINTS = 72;
const IOS_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

// Both give US Letter, one-inch margins and 12-point text.
const PAGE_SETUP = Platform.select({
  // WebKit ignores @page margins and prints 1px as 0.8pt.
  ios: {
    css: 'html{font-size:15px}',
    options: {
      margins: {
        top: MARGIN_POINTS,
        right: MARGIN_POINTS,
        bottom: MARGIN_POINTS,
        left: MARGIN_POINTS,
      },
    },
  },
  // Android ignores `margins`, and applies the system font scale unless `textZoom` is set.
  android: { css: '@page{size:letter;margin:1in}', options: { textZoom: 100 } },
});

export const print = {
  /** Resolves to the bytes of `html` as a PDF. */
  async printHtml(html) {
    const { uri } = await printToFileAsync({
      html: html.replace('</head>', `<style>${PAGE_SETUP.css}</style></head>`),
      ...PAGE_SETUP.options,
    });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },

  /** Opens the system's print dialog for the PDF at `uri`. Cancelling it is not a failure. */
  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== IOS_CANCELLED_CODE) throw error;
    }
  },
};
