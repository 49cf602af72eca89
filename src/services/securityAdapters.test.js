import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { BackHandler, Platform } from 'react-native';

import { appSwitcher } from './appSwitcher';
import { biometrics } from './biometrics';
import { systemUi } from './systemUi';
import { tokenStore } from './tokenStore';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
}));
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));

describe('biometrics', () => {
  beforeEach(() => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    authenticateAsync.mockResolvedValue({ success: true });
  });

  it('reports a recognized user as authenticated', async () => {
    expect(await biometrics.authenticateUser('Unlock')).toBe('authenticated');
  });

  it('falls back to the passcode on a phone without biometrics', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

    await biometrics.authenticateUser('Unlock');

    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock',
      disableDeviceFallback: false,
    });
  });

  it.each([
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['authentication_failed', 'failed'],
    ['lockout', 'failed'],
    ['not_available', 'failed'],
  ])('reports error=%s as %s', async (error, expected) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await biometrics.authenticateUser('Unlock')).toBe(expected);
  });

  it('rejects when the prompt cannot open', async () => {
    authenticateAsync.mockRejectedValue(new Error('Missing activity'));

    await expect(biometrics.authenticateUser('Unlock')).rejects.toThrow('Missing activity');
  });

  it('reports a phone without a passcode', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

    expect(await biometrics.authenticateUser('Unlock')).toBe('noPasscode');
  });
});

describe('appSwitcher', () => {
  const { enableProtection, disableProtection } = Platform.select({
    ios: {
      enableProtection: ScreenCapture.enableAppSwitcherProtectionAsync,
      disableProtection: ScreenCapture.disableAppSwitcherProtectionAsync,
    },
    android: {
      enableProtection: ScreenCapture.preventScreenCaptureAsync,
      disableProtection: ScreenCapture.allowScreenCaptureAsync,
    },
  });

  it("hides content with the platform's protection", async () => {
    await appSwitcher.hideContent();

    expect(enableProtection).toHaveBeenCalledTimes(1);
  });

  it('shows content again', async () => {
    await appSwitcher.showContent();

    expect(disableProtection).toHaveBeenCalledTimes(1);
  });

  it('rejects when the protection cannot be applied', async () => {
    enableProtection.mockRejectedValueOnce(new Error('Missing activity'));

    await expect(appSwitcher.hideContent()).rejects.toThrow('Missing activity');
  });
});

describe('tokenStore', () => {
  const OPTIONS = { keychainAccessible: 'thisDeviceOnly' };

  it('writes the token for this device only', async () => {
    await tokenStore.writeToken('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      'heirwell.sessionToken',
      'token',
      OPTIONS,
    );
  });

  it.each(['token', null])('reads a stored value of %j', async (storedValue) => {
    SecureStore.getItemAsync.mockResolvedValueOnce(storedValue);

    expect(await tokenStore.readToken()).toBe(storedValue);
  });

  it('deletes the token', async () => {
    await tokenStore.deleteToken();

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('heirwell.sessionToken', OPTIONS);
  });

  it('rejects when the keychain cannot be read', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain is locked'));

    await expect(tokenStore.readToken()).rejects.toThrow('Keychain is locked');
  });
});

describe('systemUi.exitOnBackPress', () => {
  const subscription = { remove: jest.fn() };
  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
    jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  });

  it('consumes the press and leaves the app', () => {
    systemUi.exitOnBackPress();

    const isConsumed = BackHandler.addEventListener.mock.lastCall[1]();

    expect(isConsumed).toBe(true);
    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });

  it('removes its listener on unsubscribe', () => {
    systemUi.exitOnBackPress()();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
