import 'react-native-gesture-handler/jestSetup';

import { i18n } from '../src/locales/i18n';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The real component loads its font asynchronously, and sets state after a test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// FlashList's own jestSetup refers to an export that version 2.0 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

jest.useFakeTimers();

afterEach(() => {
  jest.clearAllTimers();
});

// A text key that is built at run time cannot be checked statically.
i18n.options.parseMissingKeyHandler = (key) => {
  throw new Error(`Missing text key "${key}"`);
};
