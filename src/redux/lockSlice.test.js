import { buildPlan, buildProfile } from '../../test/builders';
import { createStoreDevice } from '../../test/storeDevice';
import {
  appBackgrounded,
  appForegrounded,
  runWithoutLock,
  selectIsLocked,
  selectIsPromptDue,
} from './lockSlice';
import { unlockApp } from './lockThunks';

jest.useFakeTimers();

let device;

beforeEach(async () => {
  device = await createStoreDevice(buildPlan({ profile: buildProfile({ biometricLock: true }) }));
  device.services.biometrics = { authenticateUser: async () => 'authenticated' };
  await device.runThunk(unlockApp('Unlock'));
});

async function simulateBackground(durationMs) {
  const { clock } = device.services;
  await device.runThunk(appBackgrounded(clock.getTime()));
  clock.advanceTime(durationMs);
  await device.runThunk(appForegrounded(clock.getTime()));
}

it('locks on leaving the app right after an unlock', async () => {
  await simulateBackground(1000);

  expect(device.runSelector(selectIsLocked)).toBe(true);
});

it("does not reopen the prompt after Android's passcode screen is cancelled", async () => {
  await simulateBackground(1000);
  device.services.biometrics.authenticateUser = async () => {
    await simulateBackground(1000);
    return 'cancelled';
  };

  await device.runThunk(unlockApp('Unlock'));

  expect(device.runSelector(selectIsPromptDue)).toBe(false);
});

describe('runWithoutLock', () => {
  it("resolves to the action's result", async () => {
    expect(await device.runThunk(runWithoutLock(async () => 'saved'))).toBe('saved');
  });

  it.each([
    ['stays unlocked after one minute', 60_000, false],
    ['locks after six minutes', 360_000, true],
    ['locks when the clock was set back', -60_000, true],
  ])('%s in system UI', async (description, durationMs, expected) => {
    await device.runThunk(runWithoutLock(() => simulateBackground(durationMs)));

    expect(device.runSelector(selectIsLocked)).toBe(expected);
  });

  it('covers system UI that opens just after the action resolves', async () => {
    await device.runThunk(runWithoutLock(async () => {}));

    await simulateBackground(60_000);

    expect(device.runSelector(selectIsLocked)).toBe(false);
  });

  it('ends the exemption when the action rejects', async () => {
    const failingThunk = runWithoutLock(() => Promise.reject(new Error('No printer')));
    await expect(device.runThunk(failingThunk)).rejects.toThrow('No printer');
    device.services.clock.advanceTime(4000);

    await simulateBackground(1000);

    expect(device.runSelector(selectIsLocked)).toBe(true);
  });
});
