import { TextInput, View } from 'react-native';

import { createFakeBilling } from '../dev/fakeBilling';
import { createFakeOAuth } from '../dev/fakeOAuth';
import { createMemoryServices } from './memoryServices';

function TestDatePicker({ onSelect }) {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}

function TestPdfViewer({ label, ...props }) {
  return <View aria-label={label} {...props} />;
}

/** Returns every service that App takes, as stand-ins and Jest mocks. */
export function createTestServices({ server, clock }) {
  const networkListeners = new Set();
  const memoryServices = createMemoryServices({ createApi: server.createApi, clock });
  const chooseOutcome = jest.fn(async () => 'grant');
  const chooseSignInOutcome = jest.fn(async () => 'succeed');

  return {
    ...memoryServices,
    appSwitcher: { hideContent: jest.fn(), showContent: jest.fn() },
    billing: { ...createFakeBilling(memoryServices, chooseOutcome), chooseOutcome },
    biometrics: { authenticateUser: jest.fn(async () => 'authenticated') },
    DatePicker: TestDatePicker,
    files: {
      ...memoryServices.files,
      saveFile: jest.fn(async () => 'saved'),
      shareFile: jest.fn(async () => {}),
    },
    haptics: { playSuccess: jest.fn(), playError: jest.fn(), playSelection: jest.fn() },
    network: {
      onChange(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
      emitChange: () => networkListeners.forEach((listener) => listener()),
    },
    oauth: { ...createFakeOAuth(chooseSignInOutcome), chooseOutcome: chooseSignInOutcome },
    PdfViewer: TestPdfViewer,
    print: { ...memoryServices.print, printPdf: jest.fn(async () => {}) },
    systemUi: { hideSplashScreen: jest.fn(), applyTheme: jest.fn(), exitOnBackPress: jest.fn() },
  };
}
