import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  createTestContext,
  fillField,
  flushUpdates,
  launchApp,
  navigateTo,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';

async function setReachable({ server, services }, isReachable) {
  server.isReachable = isReachable;
  services.network.emitChange();
  await flushUpdates();
}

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

it('scrolls to the top when the selected tab is pressed', async () => {
  await renderApp();
  ScrollView.prototype.scrollTo.mockClear();

  await openTab('Home');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 });
});

describe('offline banner', () => {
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

describe('after a render error', () => {
  let context;

  beforeEach(async () => {
    context = await renderApp();
    context.server.isReachable = false;
    await navigateTo('ProfileEdit');
    await fillField('Full legal name', 'Nora Moreno');
    await pressButton('Save');

    context.services.DatePicker = () => {
      throw new Error('Render failed');
    };
    await navigateTo('ProfileEdit');
    // React logs every error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    await pressButton(/^Date of birth/);
    consoleSpy.mockRestore();
  });

  it('reopens on Home with the record that was saved offline', async () => {
    await pressButton('Reopen Heirwell');

    expect(screen.getByRole('heading', { name: 'Hello, Nora' })).toBeOnTheScreen();
  });

  it('still syncs the pending record', async () => {
    await setReachable(context, true);

    expect(context.listServerRecords('profile')).toMatchObject([{ legalName: 'Nora Moreno' }]);
  });
});
