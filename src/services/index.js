import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApi } from '../api/createApi';
import { DatePicker } from './DatePicker';
import { PdfViewer } from './PdfViewer';
import { billing } from './billing';
import { createId } from './createId';
import { files } from './files';
import { haptics } from './haptics';
import { network } from './network';
import { openPdfDirectory } from './pdfDirectory';
import { print } from './print';
import { systemUi } from './systemUi';
import { tokenStore } from './tokenStore';

/** Returns the phone's adapters, which an entry point passes to App as `services`. */
export function createPhoneServices(apiUrl) {
  return {
    asyncStorage: AsyncStorage,
    billing,
    clock: { getTime: Date.now },
    createApi: (options) => createApi({ ...options, baseUrl: apiUrl }),
    createId,
    DatePicker,
    files,
    haptics,
    network,
    openPdfDirectory,
    PdfViewer,
    print,
    systemUi,
    tokenStore,
  };
}
