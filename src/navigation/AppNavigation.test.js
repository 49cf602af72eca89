import { screen } from '@testing-library/react-native';

import {
  createTestContext,
  flushUpdates,
  launchApp,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';

it('shows the five tabs to a signed-in planner', async () => {
  await renderApp();

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

it('selects the pressed tab', async () => {
  await renderApp();

  await openTab('Assets');

  expect(screen.getByRole('tab', { name: 'Assets' })).toBeSelected();
});

it('opens from device storage when the server is unreachable', async () => {
  const context = await renderApp();
  screen.unmount();
  context.server.isReachable = false;

  await launchApp(context);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

describe('offline banner', () => {
  async function setReachable({ server, services }, isReachable) {
    server.isReachable = isReachable;
    services.network.emitChange();
    await flushUpdates();
  }

  it('appears when the connection is lost', async () => {
    const context = await renderApp();

    await setReachable(context, false);

    expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();
  });

  it('disappears on reconnect', async () => {
    const context = await renderApp();
    await setReachable(context, false);

    await setReachable(context, true);

    expect(screen.queryByText('Offline — changes will sync')).not.toBeOnTheScreen();
  });
});

it('keeps the splash screen up until the session is known', async () => {
  const context = await createTestContext();
  context.services.tokenStore.readToken = () => new Promise(() => {});

  await launchApp(context);

  expect(context.services.systemUi.hideSplashScreen).not.toHaveBeenCalled();
});

it('recovers when device storage is readable on the second attempt', async () => {
  const context = await createTestContext();
  jest.spyOn(context.services.asyncStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O'));
  await launchApp(context);

  await pressButton('Reopen Heirwell');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
