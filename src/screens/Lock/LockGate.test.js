import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildPlan, buildProfile } from '../../../test/builders';
import {
  emitAppStates,
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  renderApp,
} from '../../../test/renderApp';

let context;
let authenticateUser;

beforeEach(async () => {
  context = await renderApp({
    plan: buildPlan({ profile: buildProfile({ biometricLock: true }) }),
  });
  authenticateUser = context.services.biometrics.authenticateUser;
  authenticateUser.mockClear().mockResolvedValue('cancelled');
});

const queryLockScreen = () => screen.queryByText('Heirwell is locked');

describe('at launch', () => {
  async function restartApp() {
    screen.unmount();
    await launchApp(context);
  }

  it('exposes nothing but the lock screen', async () => {
    await restartApp();

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
    expect(screen.queryByText(/Elena/)).not.toBeOnTheScreen();
    expect(
      screen.getByRole('tab', { selected: true, includeHiddenElements: true }),
    ).not.toBeVisible();
  });

  it('is locked by the time the splash screen hides', async () => {
    const { hideSplashScreen } = context.services.systemUi;
    hideSplashScreen.mockClear().mockImplementation(() => queryLockScreen() !== null);

    await restartApp();

    expect(hideSplashScreen).toHaveNthReturnedWith(1, true);
  });

  it.each(['authenticated', 'noPasscode'])('opens without a tap on result=%s', async (result) => {
    authenticateUser.mockResolvedValue(result);

    await restartApp();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it.each([
    ['fails', async () => 'failed'],
    ['throws', () => Promise.reject(new Error('Missing activity'))],
  ])('stays locked with a message when the prompt %s', async (description, openPrompt) => {
    authenticateUser.mockImplementation(openPrompt);

    await restartApp();

    expect(screen.getByText(/^We couldn’t confirm it’s you/)).toBeOnTheScreen();
  });

  it('announces nothing from the hidden screens', async () => {
    context.server.isReachable = false;
    AccessibilityInfo.announceForAccessibility.mockClear();

    await restartApp();

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe('in the background', () => {
  it('locks without opening the prompt', async () => {
    await emitAppStates('background');

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(authenticateUser).not.toHaveBeenCalled();
  });

  it('opens the prompt once on return', async () => {
    await emitAppStates('background', 'active', 'inactive', 'active');

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('keeps typed text', async () => {
    await navigateTo('ProfileEdit');
    await fillField('Full legal name', 'Elena Ruiz');
    await emitAppStates('background', 'active');
    authenticateUser.mockResolvedValue('authenticated');

    await pressButton('Unlock');

    expect(screen.getByLabelText('Full legal name')).toHaveDisplayValue('Elena Ruiz');
  });

  it('keeps text typed in a sheet', async () => {
    await navigateTo('AssetEdit', {});
    await pressButton('Add a person or charity');
    await fillField('Full name', 'Ana Ruiz');
    authenticateUser.mockResolvedValue('authenticated');

    await emitAppStates('background', 'active');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ruiz');
  });

  it('does not lock for the share sheet', async () => {
    context.services.files.shareFile.mockReturnValue(new Promise(() => {}));
    await navigateTo('Export');
    await pressButton('Share');

    await emitAppStates('background', 'active');

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });
});

it('does not lock when iOS only makes the app inactive', async () => {
  await emitAppStates('inactive', 'active');

  expect(queryLockScreen()).not.toBeOnTheScreen();
});

describe('an open sheet', () => {
  const queryOption = () => screen.queryByText('Alabama', { includeHiddenElements: true });

  beforeEach(async () => {
    await navigateTo('ProfileEdit');
    await pressButton(/^State or region/);
  });

  it('is removed while the app is locked', async () => {
    await emitAppStates('background', 'active');

    expect(queryOption()).not.toBeOnTheScreen();
  });

  it('is invisible in the app switcher', async () => {
    await emitAppStates('inactive');

    expect(queryOption()).not.toBeVisible();
  });

  it('keeps its input mounted, with the typed text, through a system prompt', async () => {
    await fillField('Search', 'Ala');
    const input = screen.getByLabelText('Search');

    await emitAppStates('inactive', 'active');

    expect(input).toBeOnTheScreen();
    expect(input).toHaveDisplayValue('Ala');
  });
});

it('hides the plan from the app switcher', () => {
  expect(context.services.appSwitcher.hideContent).toHaveBeenCalledTimes(1);
  expect(context.services.appSwitcher.showContent).not.toHaveBeenCalled();
});
