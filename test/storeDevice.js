import { createFakeServer } from '../dev/fakeApi';
import { createFakeBilling } from '../dev/fakeBilling';
import { restoreSession, startSession, suspendSession } from '../src/redux/sessionThunks';
import { createStore } from '../src/redux/store';
import { convertPlanToRecords } from './builders';
import { createMemoryServices, createTestClock, TEST_TIME } from './memoryServices';

const EMAIL = 'elena@example.com';

export const NO_DEVICE_DATA = { storageKeys: [], pdfKeys: [], token: null };

/** One phone's store, without screens, signed in to an account with `plan`. Needs fake timers. */
export async function createStoreDevice(plan) {
  const clock = createTestClock();
  const server = createFakeServer(clock);
  const account = server.getAccount(EMAIL);
  convertPlanToRecords(plan).forEach((record) =>
    account.records.writeRecord({ ...record, updatedAt: TEST_TIME }),
  );
  const chooseOutcome = jest.fn(async () => 'grant');
  const services = createMemoryServices({ createApi: server.createApi, clock });
  const { filesByKey: pdfsByKey } = services.openPdfDirectory(account.user.id);
  services.billing = createFakeBilling(services, chooseOutcome);
  let store = createStore(services);

  /** Settles as `thunk` does, after the sync that it starts. */
  async function runThunk(thunk) {
    const result = store.dispatch(thunk);
    await Promise.allSettled([result, jest.advanceTimersByTimeAsync(100)]);
    return result;
  }

  const signIn = (email = EMAIL) => runThunk(startSession(server.createSession(email)));
  await runThunk(restoreSession());
  await signIn();

  return {
    account,
    chooseOutcome,
    pdfsByKey,
    server,
    services,
    runThunk,
    signIn,
    runSelector: (selector, ...parameters) => selector(store.getState(), ...parameters),

    /** Makes every storage write fail. Returns the function that ends the failure. */
    fillStorage() {
      const multiSet = jest.spyOn(services.asyncStorage, 'multiSet');
      multiSet.mockRejectedValue(new Error('SQLITE_FULL'));
      return () => multiSet.mockRestore();
    },

    listDeviceData: async () => ({
      storageKeys: await services.asyncStorage.getAllKeys(),
      pdfKeys: [...pdfsByKey.keys()],
      token: await services.tokenStore.readToken(),
    }),

    restartApp() {
      store.dispatch(suspendSession());
      store = createStore(services);
      return runThunk(restoreSession());
    },
  };
}
