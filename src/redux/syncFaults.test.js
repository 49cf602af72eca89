import { buildAsset, buildPlan } from '../../test/builders';
import { TEST_TIME } from '../../test/memoryServices';
import { createStoreDevice } from '../../test/storeDevice';
import { ApiError } from '../api/ApiError';
import { selectMonitor } from './accountSlice';
import { selectThemePreference } from './deviceSlice';
import { saveSchedule } from './monitorThunks';
import { selectAssets } from './recordSelectors';
import { saveRecord } from './recordThunks';
import { requestSync } from './sessionThunks';
import { selectHasPulled, selectRejections, selectSyncFailure } from './syncSlice';

jest.useFakeTimers();

const USER_PREFIX = 'heirwell:v1:user:user-1:';
const MAX_BACKOFF_MS = 60_000;

let device;

beforeEach(async () => {
  jest.clearAllTimers();
  device = await createStoreDevice(buildPlan({ assets: [buildAsset()] }));
});

const listAssetIds = () => device.runSelector(selectAssets).map(({ id }) => id);
const listServerAssetIds = () => device.account.records.listRecords('asset').map(({ id }) => id);
const saveAsset = (id) => device.runThunk(saveRecord('asset', buildAsset({ id })));

function writeServerAsset(id) {
  device.account.records.writeRecord({
    type: 'asset',
    id,
    updatedAt: TEST_TIME,
    data: buildAsset(),
  });
}

async function restartWithStoredValue(key, json) {
  device.services.asyncStorage.valuesByKey.set(key, json);
  await device.restartApp();
}

describe('a stored value of the wrong shape', () => {
  it.each([
    'null',
    '[]',
    `{"type":"asset","id":"house","updatedAt":"${TEST_TIME}","pending":false}`,
    `{"type":"asset","id":"house","updatedAt":"${TEST_TIME}","pending":false,"data":{}}`,
  ])('is pulled again when it is the record %s', async (json) => {
    await restartWithStoredValue(`${USER_PREFIX}record:asset:house`, json);

    expect(device.runSelector(selectAssets)).toMatchObject([{ name: 'House' }]);
  });

  it('is pulled again after a launch with full storage', async () => {
    const freeStorage = device.fillStorage();
    await restartWithStoredValue(`${USER_PREFIX}record:asset:house`, '{');

    freeStorage();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(listAssetIds()).toEqual(['house']);
  });

  it('does not prevent an offline save when it is the clock offset', async () => {
    device.server.isReachable = false;
    await restartWithStoredValue(`${USER_PREFIX}clockOffset`, '{}');

    await saveAsset('car');

    expect(listAssetIds()).toEqual(['car', 'house']);
  });

  it('does not prevent an offline launch when it is the cursor', async () => {
    device.server.isReachable = false;

    await restartWithStoredValue(`${USER_PREFIX}revision`, '{');

    expect(device.runSelector(selectHasPulled)).toBe(true);
  });

  it.each(['record:profile:profile', 'record:document:will'])(
    'requires a pull at every launch when it is %s, which a blank one would replace',
    async (name) => {
      device.server.isReachable = false;
      await restartWithStoredValue(USER_PREFIX + name, '{');

      await device.restartApp();

      expect(device.runSelector(selectHasPulled)).toBe(false);
    },
  );

  it('is ignored when it is the theme', async () => {
    await restartWithStoredValue('heirwell:v1:device:themePreference', 'null');

    expect(device.runSelector(selectThemePreference)).toBe('system');
  });
});

describe.each([
  ['a record that gets a 500', 'asset', 'putRecord', { status: 500, code: 'internal_error' }],
  ['a PDF that times out', 'file', 'putFile', { code: 'timeout' }],
])('%s', (title, type, failingEndpointName, errorFields) => {
  beforeEach(async () => {
    device.server.onRequest = (endpointName, item) => {
      if (endpointName === failingEndpointName && (item.id ?? item) === 'failing') {
        throw new ApiError(errorFields);
      }
    };
    writeServerAsset('remote');
    await device.runThunk((dispatch, getState, { syncSession }) =>
      type === 'file'
        ? syncSession.savePdf('failing', Uint8Array.of(1))
        : dispatch(saveRecord('asset', buildAsset({ id: 'failing' }))),
    );
  });

  it('does not block the pull', () => {
    expect(listAssetIds()).toContain('remote');
  });

  it('does not block a later save', async () => {
    await saveAsset('car');

    expect(listServerAssetIds()).toContain('car');
  });

  it('is reported as unsent', () => {
    expect(device.runSelector(selectRejections)).toEqual([
      { type, id: 'failing', code: 'send_failed', fieldErrors: {} },
    ]);
  });

  it('is retried until the server accepts it', async () => {
    device.server.onRequest = jest.fn();

    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect([...listServerAssetIds(), ...device.account.files.keys()]).toContain('failing');
  });
});

describe('full storage', () => {
  let freeStorage;

  beforeEach(() => {
    freeStorage = device.fillStorage();
  });

  it('is reported when a pull cannot be stored', async () => {
    writeServerAsset('remote');

    await device.runThunk(requestSync());

    expect(device.runSelector(selectSyncFailure)).toBe('storage');
  });

  it('delays a pull only until there is space', async () => {
    writeServerAsset('remote');
    await device.runThunk(requestSync());

    freeStorage();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(listAssetIds()).toEqual(['house', 'remote']);
  });

  it('does not fail a change that the server accepted', async () => {
    await expect(device.runThunk(saveSchedule({ graceDays: 7 }))).resolves.toBeUndefined();
  });

  it('delays caching the account only until there is space', async () => {
    await Promise.allSettled([device.runThunk(saveSchedule({ graceDays: 7 }))]);
    freeStorage();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
    device.server.isReachable = false;

    await device.restartApp();

    expect(device.runSelector(selectMonitor).graceDays).toBe(7);
  });
});

it('reports an exception as unexpected, not as full storage', async () => {
  device.server.onRequest = () => {
    throw new TypeError('undefined is not a function');
  };

  await device.runThunk(requestSync());

  expect(device.runSelector(selectSyncFailure)).toBe('unexpected');
});

it('refetches only the monitor after a save of an asset', async () => {
  const endpointNames = new Set();
  device.server.onRequest = (endpointName) => endpointNames.add(endpointName);

  await saveAsset('car');

  expect([...endpointNames]).toEqual(['putRecord', 'getChanges', 'getMonitor']);
});
