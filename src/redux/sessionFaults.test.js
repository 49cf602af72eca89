import { buildAsset, buildPlan } from '../../test/builders';
import { createStoreDevice, NO_DEVICE_DATA } from '../../test/storeDevice';
import { selectMonitor } from './accountSlice';
import { signOut } from './accountThunks';
import { selectAssets } from './recordSelectors';
import { saveRecord } from './recordThunks';
import { selectSessionEndReason, selectSessionStatus } from './sessionSlice';
import { endSession, requestSync, restoreSession, startSession } from './sessionThunks';

jest.useFakeTimers();

let device;

beforeEach(async () => {
  jest.clearAllTimers();
  device = await createStoreDevice(buildPlan({ assets: [buildAsset()] }));
});

const getSyncSession = () => device.runThunk((dispatch, getState, context) => context.syncSession);
const listAssetIds = () => device.runSelector(selectAssets).map(({ id }) => id);

describe('a write during sign-out', () => {
  it('is refused with the unauthorized code', async () => {
    const save = device.runThunk(async (dispatch) => {
      await dispatch(signOut());
      await dispatch(saveRecord('asset', buildAsset()));
    });

    await expect(save).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('leaves nothing on the device when it is a slow PDF save', async () => {
    const { asyncStorage } = device.services;
    const { multiSet } = asyncStorage;
    jest.spyOn(asyncStorage, 'multiSet').mockImplementationOnce(async (pairs) => {
      await new Promise((resolve) => setTimeout(resolve, 50));
      return multiSet(pairs);
    });
    (await getSyncSession()).savePdf('will', Uint8Array.of(1));

    await device.runThunk(signOut());

    expect(await device.listDeviceData()).toEqual(NO_DEVICE_DATA);
  });

  it("does not put the account back in the store when it is a late response's", async () => {
    const syncSession = await getSyncSession();
    await device.runThunk(signOut());

    await Promise.allSettled([syncSession.updateAccount({ monitor: { state: 'active' } })]);

    expect(device.runSelector(selectMonitor)).toBeNull();
  });
});

it('wipes the device when the user signs out while a 401 ends the session', async () => {
  await device.runThunk((dispatch) =>
    Promise.all([dispatch(signOut()), dispatch(endSession({ endReason: 'expired' }))]),
  );

  expect(await device.listDeviceData()).toEqual(NO_DEVICE_DATA);
});

it.each([0, 1, 2, 3, 4])(
  'finishes at launch a sign-out that was killed after %d removals',
  async (removalCount) => {
    const { asyncStorage } = device.services;
    const { removeItem } = asyncStorage;
    const spy = jest.spyOn(asyncStorage, 'removeItem');
    spy.mockImplementation((key) =>
      spy.mock.calls.length <= removalCount ? removeItem(key) : new Promise(() => {}),
    );
    await device.runThunk((dispatch) => {
      dispatch(signOut());
    });
    spy.mockRestore();

    await device.restartApp();

    expect(await device.listDeviceData()).toEqual(NO_DEVICE_DATA);
  },
);

it('signs out and wipes the device when storage is full', async () => {
  device.fillStorage();

  await device.runThunk(signOut());

  expect(await device.listDeviceData()).toEqual(NO_DEVICE_DATA);
});

describe('a 410 while storage cannot remove a value', () => {
  beforeEach(async () => {
    const removeItem = jest.spyOn(device.services.asyncStorage, 'removeItem');
    removeItem.mockRejectedValue(new Error('SQLITE_IOERR'));
    device.account.isDeleted = true;
    await device.runThunk(requestSync());
    removeItem.mockRestore();
  });

  it('ends the session', () => {
    expect(device.runSelector(selectSessionEndReason)).toBe('accountDeleted');
  });

  it('wipes the device at the next launch, even offline', async () => {
    device.server.isReachable = false;

    await device.restartApp();

    expect(await device.listDeviceData()).toEqual(NO_DEVICE_DATA);
  });

  it("keeps another user's session when the wipe is finished", async () => {
    await device.signIn('walter@example.com');

    await device.restartApp();

    expect(device.runSelector(selectSessionStatus)).toBe('signedIn');
  });
});

it('keeps the edits of a user who signs in again after a failed wipe', async () => {
  jest.spyOn(device.services.asyncStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O'));
  await device.runThunk(signOut());
  await device.signIn();
  device.server.isReachable = false;
  await device.runThunk(saveRecord('asset', buildAsset({ id: 'car' })));

  await device.restartApp();

  expect(listAssetIds()).toEqual(['car', 'house']);
});

it.each([
  ['restoreSession', () => restoreSession()],
  ['startSession', () => startSession(device.server.createSession('elena@example.com'))],
])('leaves no sync running after a repeated %s and a sign-out', async (name, createThunk) => {
  await device.runThunk(createThunk());

  await device.runThunk(signOut());

  expect(device.account.changeListeners.size).toBe(0);
});

describe('a sign-in while storage is full', () => {
  let freeStorage;

  beforeEach(async () => {
    await device.runThunk(signOut());
    freeStorage = device.fillStorage();
  });

  it('is refused with the storage_failed code', async () => {
    await expect(device.signIn()).rejects.toMatchObject({ code: 'storage_failed' });
  });

  it('succeeds once there is space', async () => {
    await Promise.allSettled([device.signIn()]);
    freeStorage();

    await device.signIn();

    expect(listAssetIds()).toEqual(['house']);
  });
});

it('deletes the temporary files of an earlier launch', async () => {
  const { files } = device.services;
  await files.writeTemporaryFile({ fileName: 'export.json', bytes: Uint8Array.of(1) });

  await device.restartApp();

  expect(files.temporaryFilesByName.size).toBe(0);
});
