import { buildAsset, buildPlan } from '../../test/builders';
import { createStoreDevice, NO_DEVICE_DATA } from '../../test/storeDevice';
import { deleteAccount, flushPendingItems, signOut } from './accountThunks';
import { saveRecord } from './recordThunks';

jest.useFakeTimers();

let device;

// Each test starts offline, with one pending record and one pending PDF.
beforeEach(async () => {
  device = await createStoreDevice(buildPlan());
  device.server.isReachable = false;
  await device.runThunk(saveRecord('asset', buildAsset()));
  await device.runThunk((dispatch, getState, { syncSession }) =>
    syncSession.savePdf('will', new Uint8Array([1])),
  );
});

describe('flushPendingItems', () => {
  it('counts the records and PDFs that cannot be sent', async () => {
    expect(await device.runThunk(flushPendingItems())).toBe(2);
  });

  it('sends them once the server is reachable', async () => {
    device.server.isReachable = true;

    expect(await device.runThunk(flushPendingItems())).toBe(0);
    expect([...device.account.files.keys()]).toEqual(['will']);
  });
});

it.each([
  ['signOut', signOut],
  ['deleteAccount', deleteAccount],
])('%s removes the records, the PDFs and the token from the device', async (name, createThunk) => {
  device.server.isReachable = true;

  await device.runThunk(createThunk());

  expect(await device.listDeviceData()).toEqual(NO_DEVICE_DATA);
});

it('signOut revokes the token', async () => {
  const token = await device.services.tokenStore.readToken();
  device.server.isReachable = true;

  await device.runThunk(signOut());

  await expect(device.server.createApi({ token }).getAccount()).rejects.toMatchObject({
    status: 401,
  });
});
