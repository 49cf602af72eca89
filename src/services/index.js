import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { createApi } from '../api/createApi';
import { DatePicker } from './DatePicker';
import { PdfViewer } from './PdfViewer';
import { appSwitcher } from './appSwitcher';
import { billing } from './billing';
import { biometrics } from './biometrics';
import { createId } from './createId';
import { files } from './files';
import { haptics } from './haptics';
import { createLinks } from './links';
import { network } from './network';
import { createOAuth } from './oauth';
import { openPdfDirectory } from './pdfDirectory';
import { print } from './print';
import { createPush } from './push';
import { systemUi } from './systemUi';
import { tokenStore } from './tokenStore';

/** Returns the phone's adapters, which an entry point passes to App as `services`. */
export function createPhoneServices(apiUrl) {
  return {
    appSwitcher,
    asyncStorage: AsyncStorage,
    billing,
    biometrics,
    clock: { getTime: Date.now },
    createApi: (options) => createApi({ ...options, baseUrl: apiUrl }),
    createId,
    DatePicker,
    files,
    haptics,
    links: createLinks(),
    network,
    oauth: createOAuth({ ...Constants.expoConfig.extra, apiUrl }),
    openPdfDirectory,
    PdfViewer,
    print,
    push: createPush(),
    systemUi,
    tokenStore,
  };
}
