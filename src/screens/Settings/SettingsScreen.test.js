import { screen } from '@testing-library/react-native';

import { buildAsset, buildPlan } from '../../../test/builders';
import {
  createTestContext,
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../test/renderApp';

async function openSettings(userFields) {
  const context = await createTestContext({ plan: buildPlan({ assets: [buildAsset()] }) });
  Object.assign(context.account.user, userFields);
  await launchApp(context);
  await openTab('Settings');
  return context;
}

const getServerProfile = (context) => context.listServerRecords('profile')[0];

describe('account e-mail', () => {
  async function confirmCode(server, email) {
    await pressButton('Send code');
    await fillField('Six-digit code', server.getEmailCode(email));
  }

  it("confirms Facebook's suggested address and returns to Settings", async () => {
    const { server } = await openSettings({ email: null, suggestedEmail: 'moreno@example.com' });
    await pressButton(/Add one for sign-in/);

    await confirmCode(server, 'moreno@example.com');

    expect(screen.getByRole('button', { name: /moreno@example.com/ })).toBeOnTheScreen();
  });

  it('says when another account holds the address', async () => {
    const { server } = await openSettings();
    server.createSession('walter@example.com');
    await pressButton(/elena@example.com/);
    await fillField('E-mail address', 'walter@example.com');

    await confirmCode(server, 'walter@example.com');

    expect(screen.getByText(/^Another Heirwell account already uses/)).toBeOnTheScreen();
  });
});

describe('biometric lock', () => {
  const toggleLock = () => pressControl('switch', 'Biometric lock');

  it('turns on after one prompt', async () => {
    const context = await openSettings();

    await toggleLock();

    expect(getServerProfile(context).biometricLock).toBe(true);
    expect(context.services.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('turns off again', async () => {
    const context = await openSettings();
    await toggleLock();

    await toggleLock();

    expect(getServerProfile(context).biometricLock).toBe(false);
  });

  it('stays off on a phone without a passcode, and says why', async () => {
    const { services } = await openSettings();
    services.biometrics.authenticateUser.mockResolvedValue('noPasscode');

    await toggleLock();

    expect(screen.getByRole('switch', { name: 'Biometric lock' })).not.toBeChecked();
    expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
  });
});

it('keeps the last reminder channel on', async () => {
  const context = await openSettings();

  await pressControl('switch', 'Push notifications');
  await pressControl('switch', 'E-mail reminders');

  expect(getServerProfile(context).notificationPreferences).toEqual({ push: false, email: true });
  expect(screen.getByText('Keep one on, so you never miss a check-in.')).toBeOnTheScreen();
});

it('applies the chosen theme', async () => {
  const { services } = await openSettings();

  await pressControl('radio', 'Dark');

  expect(services.systemUi.applyTheme).toHaveBeenLastCalledWith({
    themePreference: 'dark',
    backgroundColor: '#0B0908',
  });
});

it('restores a purchase from the store', async () => {
  const { account, services } = await openSettings();
  await services.billing.purchase('complete_plan');

  await pressButton(/Restore purchases/);

  expect(account.entitlements).toMatchObject([{ productId: 'complete_plan', active: true }]);
});

describe('export', () => {
  it('saves the plan while offline', async () => {
    const { server, services } = await openSettings();
    server.isReachable = false;

    await pressButton(/Export my data/);
    await pressButton('Download');

    const [{ bytes }] = services.files.saveFile.mock.lastCall;
    expect(JSON.parse(Buffer.from(bytes)).assets).toMatchObject([{ name: 'House' }]);
    expect(screen.getByText('Export saved')).toBeOnTheScreen();
  });

  it('reports no success when the picker is cancelled', async () => {
    const { services } = await openSettings();
    services.files.saveFile.mockResolvedValue('cancelled');

    await pressButton(/Export my data/);
    await pressButton('Download');

    expect(screen.queryByText('Export saved')).not.toBeOnTheScreen();
  });
});

describe('signing out with an edit that cannot be sent', () => {
  let context;

  beforeEach(async () => {
    context = await openSettings();
    context.server.isReachable = false;
    await pressControl('switch', 'Push notifications');
    await pressButton('Sign out');
  });

  it('keeps the edit when the user stays', async () => {
    await pressDialogButton('1 change hasn’t synced', 'Stay signed in');

    expect(screen.getByRole('switch', { name: 'Push notifications' })).not.toBeChecked();
  });

  it('wipes the device when the user discards it', async () => {
    await pressDialogButton('1 change hasn’t synced', 'Discard and sign out');

    expect((await context.services.asyncStorage.getAllKeys()).join()).not.toContain('user');
  });
});

describe('account deletion', () => {
  async function answerConfirmation(buttonName) {
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressDialogButton('Delete your account?', buttonName);
  }

  it('deletes the account and says so on Welcome', async () => {
    const { account } = await openSettings();

    await answerConfirmation('Delete');

    expect(account.isDeleted).toBe(true);
    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });

  it('keeps the account on cancel', async () => {
    const { account } = await openSettings();

    await answerConfirmation('Cancel');

    expect(account.isDeleted).toBe(false);
  });

  it('stays signed in and shows the failure while offline', async () => {
    const { server } = await openSettings();
    server.isReachable = false;

    await answerConfirmation('Delete');

    expect(screen.getByText(/^We can’t reach Heirwell/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
  });
});
