import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';

const MARGIN_POINTS = 72;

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

async function printOnIos(uri) {
  try {
    await printAsync({ uri });
  } catch (error) {
    const isCancelled = error.code === 'ERR_PRINT_INCOMPLETE';
    if (!isCancelled) throw error;
  }
}

// printAsync resolves before the dialog opens. The dialog is another activity, so it has closed
// once the app is active again.
async function printOnAndroid(uri) {
  let subscription;
  const dialogClosed = new Promise((resolve) => {
    subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') resolve();
    });
  });
  try {
    await printAsync({ uri });
    await dialogClosed;
  } finally {
    subscription.remove();
  }
}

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

  /** Opens the system's print dialog for the PDF at `uri`. Resolves when it closes, also on cancel. */
  printPdf: Platform.select({ ios: printOnIos, android: printOnAndroid }),
};
