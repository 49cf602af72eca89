import { TextInput, View } from 'react-native';

import { createFakeBilling } from '../dev/fakeBilling';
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

  return {
    ...memoryServices,
    billing: { ...createFakeBilling(memoryServices, chooseOutcome), chooseOutcome },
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
    PdfViewer: TestPdfViewer,
    print: { ...memoryServices.print, printPdf: jest.fn(async () => {}) },
    systemUi: { hideSplashScreen: jest.fn(), applyTheme: jest.fn() },
  };
}
