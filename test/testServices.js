import { TextInput } from 'react-native';

import { createMemoryServices } from './memoryServices';

function TestDatePicker({ onSelect }) {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}

/** Returns every service that App takes, as stand-ins and Jest mocks. */
export function createTestServices({ server, clock }) {
  const networkListeners = new Set();

  return {
    ...createMemoryServices({ createApi: server.createApi, clock }),
    DatePicker: TestDatePicker,
    haptics: { playSuccess: jest.fn(), playError: jest.fn(), playSelection: jest.fn() },
    network: {
      onChange(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
      emitChange: () => networkListeners.forEach((listener) => listener()),
    },
    systemUi: { hideSplashScreen: jest.fn(), applyTheme: jest.fn() },
  };
}
