import { act, screen } from '@testing-library/react-native';

import {
  emitAppStates,
  flushUpdates,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../test/renderApp';
import {
  createMonitorContext,
  renderMonitorHome,
  renderMonitoring,
} from '../../../test/renderMonitoring';
import { navigationRef } from '../../navigation/navigationRef';

const WARNING = 'Your reminders go by e-mail to elena@example.com.';

async function enableMonitoring(permission) {
  const context = await renderMonitoring({ state: 'off', nextDue: null });
  context.services.push.chooseOutcome.mockResolvedValueOnce(permission);
  await pressButton('Turn on monitoring');
  await pressButton('I’ll ask them');
  return context;
}

describe('permission', () => {
  it('is not requested before monitoring is turned on', async () => {
    const { services } = await renderMonitoring({ state: 'off', nextDue: null });

    expect(await services.push.getPermission()).toBe('undetermined');
  });

  it('registers a token when granted', async () => {
    const { account } = await enableMonitoring('granted');

    expect([...account.devices.values()]).toEqual([
      { pushPermission: 'granted', pushToken: expect.stringMatching(/^fake-/) },
    ]);
  });

  it('falls back to e-mail with a warning when denied', async () => {
    const { account } = await enableMonitoring('denied');

    expect([...account.devices.values()]).toEqual([{ pushPermission: 'denied', pushToken: null }]);
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('is read again on foreground', async () => {
    const { services } = await enableMonitoring('denied');
    await services.push.openSettings();

    await emitAppStates('background', 'active');

    expect(screen.queryByText(WARNING)).toBeNull();
  });
});

it('registers under the same device id after a restart', async () => {
  const context = await renderMonitorHome();
  screen.unmount();

  await launchApp(context);

  expect(context.account.devices.size).toBe(1);
});

it('refetches the monitor when a message arrives', async () => {
  const { account, services } = await renderMonitorHome();
  account.monitor.state = 'checkin_due';

  await act(() => services.push.receiveMessage({ title: 'Time to check in', body: 'Tap.' }));
  await flushUpdates();

  expect(screen.getByRole('button', { name: "I'm OK" })).toBeOnTheScreen();
});

describe('local reminders', () => {
  const getFirstDate = ({ push }) => new Date(push.reminderTimes[0]).toISOString().slice(0, 10);

  it('start on the due date', async () => {
    const { services } = await renderMonitorHome();

    expect(getFirstDate(services)).toBe('2027-02-05');
  });

  it('move to the next due date after a check-in', async () => {
    const { services } = await renderMonitoring();

    await pressButton("I'm OK");

    expect(getFirstDate(services)).toBe('2027-02-08');
  });

  it('are cancelled when monitoring is turned off', async () => {
    const { services } = await renderMonitoring();

    await pressControl('switch', 'Monitoring');
    await pressButton('Turn off');

    expect(services.push.reminderTimes).toEqual([]);
  });

  it('are cancelled when the push preference is turned off', async () => {
    const { services } = await renderMonitorHome();
    await openTab('Settings');

    await pressControl('switch', 'Push notifications');

    expect(services.push.reminderTimes).toEqual([]);
  });

  it('are cancelled on sign-out', async () => {
    const { services } = await renderMonitorHome();
    await openTab('Settings');

    await pressButton('Sign out');
    await pressDialogButton('Sign out?', 'Sign out');

    expect(services.push.reminderTimes).toEqual([]);
  });
});

describe('opening Monitoring', () => {
  const listRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name);

  it('follows the tap that launched the app', async () => {
    const context = await createMonitorContext();
    context.services.push.tapNotification();

    await launchApp(context);

    expect(listRouteNames()).toEqual(['Tabs', 'Monitoring']);
  });

  it('follows the tap that restarted the app with a cached plan', async () => {
    const context = await renderMonitorHome();
    screen.unmount();
    context.services.push.tapNotification();

    await launchApp(context);

    expect(listRouteNames()).toEqual(['Tabs', 'Monitoring']);
  });

  it('returns to the open Monitoring screen on a tap', async () => {
    const { services } = await renderMonitoring();
    await pressButton(/^See what each person gets/);

    act(() => services.push.tapNotification());
    await flushUpdates();

    expect(listRouteNames()).toEqual(['Tabs', 'Monitoring']);
  });

  it.each([
    ['heirwell://monitoring', ['Tabs', 'Monitoring']],
    ['heirwell://', ['Tabs']],
  ])('answers the link %s with the routes %j', async (url, expectedRouteNames) => {
    const { services } = await renderMonitorHome();

    act(() => services.links.emitUrl(url));
    await flushUpdates();

    expect(listRouteNames()).toEqual(expectedRouteNames);
  });
});
