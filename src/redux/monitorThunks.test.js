import { buildNotifiablePlan, buildVerifier } from '../../test/monitorBuilders';
import { createStoreDevice } from '../../test/storeDevice';
import { selectMonitor } from './accountSlice';
import { saveSchedule, saveVerifier, sendCheckIn } from './monitorThunks';

jest.useFakeTimers();

const DUE_MONITOR = { state: 'checkin_due', verifiers: [buildVerifier({ id: 'carmen' })] };

let device;

beforeEach(async () => {
  device = await createStoreDevice(buildNotifiablePlan());
  // The device's cache still holds the default monitor, which is off.
  Object.assign(device.account.monitor, DUE_MONITOR);
});

afterEach(() => {
  jest.clearAllTimers();
});

it('does not send a failed check-in after the connection returns', async () => {
  device.server.isReachable = false;
  await expect(device.runThunk(sendCheckIn())).rejects.toMatchObject({ code: 'unreachable' });

  device.server.isReachable = true;
  await jest.advanceTimersByTimeAsync(120_000);

  expect(device.runSelector(selectMonitor).state).toBe('checkin_due');
});

it('refetches the monitor after a refused check-in', async () => {
  device.account.monitor.state = 'triggered';

  await expect(device.runThunk(sendCheckIn())).rejects.toMatchObject({ status: 409 });

  expect(device.runSelector(selectMonitor).state).toBe('triggered');
});

it('keeps monitoring on when a device with a stale cache saves a setting', async () => {
  await device.runThunk(saveSchedule({ graceDays: 7 }));

  expect(device.account.monitor).toMatchObject({
    state: 'active',
    verifiers: [{ name: 'Carmen Diaz' }],
  });
});

it('keeps both of two concurrent changes', async () => {
  await device.runThunk((dispatch) =>
    Promise.all([
      dispatch(saveSchedule({ intervalDays: 90 })),
      dispatch(saveSchedule({ graceDays: 7 })),
    ]),
  );

  expect(device.account.monitor).toMatchObject({ intervalDays: 90, graceDays: 7 });
});

it('replaces the verifier that has the same id', async () => {
  await device.runThunk(saveVerifier(buildVerifier({ id: 'carmen', email: 'new@example.com' })));

  expect(device.account.monitor.verifiers).toMatchObject([{ email: 'new@example.com' }]);
});
