import { createFakeServer } from '../../dev/fakeApi';
import { buildAsset } from '../../test/builders';
import { createMemoryServices, createTestClock } from '../../test/memoryServices';
import { selectAssets } from './recordSelectors';
import { saveRecord } from './recordThunks';
import { requestSync, restoreSession, startSession } from './sessionThunks';
import { createStore } from './store';

jest.useFakeTimers();

let server;
let services;
let store;

beforeEach(() => {
  const clock = createTestClock();
  server = createFakeServer(clock);
  services = createMemoryServices({ createApi: server.createApi, clock });
  store = createStore(services);
});

async function runThunk(thunk) {
  await store.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(0);
}

const signIn = (email) => runThunk(startSession(server.createSession(email)));
const listServerIds = (email) =>
  server
    .getAccount(email)
    .records.getChanges(0)
    .changes.map(({ id }) => id);

describe('after an offline edit and a 401', () => {
  beforeEach(async () => {
    await signIn('elena@example.com');
    server.isReachable = false;
    await runThunk(saveRecord('asset', buildAsset()));
    server.revokeSessions();
    server.isReachable = true;
    await runThunk(requestSync());
  });

  it('returns to sign-in', () => {
    expect(store.getState().session).toEqual({ status: 'signedOut', endReason: 'expired' });
  });

  it('shows another user nothing of the first', async () => {
    await signIn('walter@example.com');

    expect(selectAssets(store.getState())).toEqual([]);
  });

  it("uploads nothing to another user's account", async () => {
    await signIn('walter@example.com');

    expect(listServerIds('walter@example.com')).toEqual([]);
  });

  it('uploads the edit when the first user returns', async () => {
    await signIn('elena@example.com');

    expect(listServerIds('elena@example.com')).toEqual(['house']);
  });
});

it('wipes the device on a 410', async () => {
  await signIn('elena@example.com');
  await runThunk(saveRecord('asset', buildAsset()));
  server.getAccount('elena@example.com').isDeleted = true;

  await runThunk(requestSync());

  expect((await services.asyncStorage.getAllKeys()).filter((key) => /user/.test(key))).toEqual([]);
});

it('ignores a token that outlived a reinstall', async () => {
  await services.tokenStore.writeToken(server.createSession('elena@example.com').token);

  await runThunk(restoreSession());

  expect(store.getState().session.status).toBe('signedOut');
});
