import { TextInput, View } from 'react-native';

import { createEmitter } from '../dev/createEmitter';
import { createFakeBilling } from '../dev/fakeBilling';
import { createFakeOAuth } from '../dev/fakeOAuth';
import { createFakePush } from '../dev/fakePush';
import { createMemoryServices } from './memoryServices';

function TestDatePicker({ onSelect }) {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}

function TestPdfViewer({ label, ...props }) {
  return <View aria-label={label} {...props} />;
}

/** Returns every service that App takes, as stand-ins and Jest mocks. */
export function createTestServices({ server, clock }) {
  const linkEmitter = createEmitter();
  const networkEmitter = createEmitter();
  const memoryServices = createMemoryServices({ createApi: server.createApi, clock });
  const chooseOutcome = jest.fn(async () => 'grant');
  const chooseSignInOutcome = jest.fn(async () => 'succeed');
  const choosePushOutcome = jest.fn(async () => 'granted');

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
    links: { onOpen: linkEmitter.subscribe, emitUrl: linkEmitter.emitEvent },
    network: { onChange: networkEmitter.subscribe, emitChange: networkEmitter.emitEvent },
    oauth: { ...createFakeOAuth(chooseSignInOutcome), chooseOutcome: chooseSignInOutcome },
    PdfViewer: TestPdfViewer,
    print: { ...memoryServices.print, printPdf: jest.fn(async () => {}) },
    push: Object.assign(createFakePush(memoryServices, choosePushOutcome), {
      chooseOutcome: choosePushOutcome,
    }),
    systemUi: { hideSplashScreen: jest.fn(), applyTheme: jest.fn(), exitOnBackPress: jest.fn() },
  };
}
