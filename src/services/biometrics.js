import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const biometrics = {
  /**
   * Asks for a face or fingerprint, and for the passcode when those fail or are not set up.
   * Resolves to authenticated, cancelled, failed or noPasscode.
   */
  async authenticateUser(promptMessage) {
    // isEnrolledAsync would exclude a phone that has only a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
    const { success, error } = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    if (success) return 'authenticated';
    return CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'failed';
  },
};
