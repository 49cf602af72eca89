import { getRandomValues } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createId } from './createId';
import { haptics } from './haptics';
import { network } from './network';
import { systemUi } from './systemUi';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn((bytes) => bytes.fill(255)) }));
jest.mock('expo-haptics');
jest.mock('expo-network');
jest.mock('expo-system-ui');

describe('createId', () => {
  it('returns a UUIDv7', () => {
    expect(createId()).toMatch(
      /^[0-9a-f]{8}-[0-9a-f]{4}-7[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
    );
  });

  it('sorts a later id after an earlier one', () => {
    const earlierId = createId();
    jest.advanceTimersByTime(1);
    getRandomValues.mockImplementationOnce((bytes) => bytes);

    expect(createId() > earlierId).toBe(true);
  });
});

describe('haptics', () => {
  it('plays the success pattern', async () => {
    await haptics.playSuccess();

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  it('does not reject on a phone without haptics', async () => {
    Haptics.selectionAsync.mockRejectedValueOnce(new Error('unavailable'));

    await expect(haptics.playSelection()).resolves.toBeDefined();
  });
});

describe('network', () => {
  const subscription = { remove: jest.fn() };
  beforeEach(() => {
    addNetworkStateListener.mockReturnValue(subscription);
  });

  it.each([true, false])('reports a change to isConnected=%s', (isConnected) => {
    const listener = jest.fn();
    network.onChange(listener);

    addNetworkStateListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the native listener on unsubscribe', () => {
    network.onChange(jest.fn())();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('systemUi', () => {
  it.each([
    ['system', 'unspecified'],
    ['dark', 'dark'],
  ])('applies the %s preference as the %s color scheme', (themePreference, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemUi.applyTheme({ themePreference, backgroundColor: '#0B0908' });

    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });

  it('colors the root view', () => {
    systemUi.applyTheme({ themePreference: 'dark', backgroundColor: '#0B0908' });

    expect(SystemUI.setBackgroundColorAsync).toHaveBeenCalledWith('#0B0908');
  });
});
