import { promptOpened, runWithoutLock, userAuthenticated } from './lockSlice';
import { updateProfile } from './recordThunks';

/**
 * Opens the system prompt and resolves to its result: authenticated, cancelled, failed or
 * noPasscode. A phone without a passcode cannot identify its owner, so it unlocks.
 */
export function unlockApp(promptMessage) {
  return async (dispatch, getState, { services }) => {
    dispatch(promptOpened());
    const result = await dispatch(
      runWithoutLock(() => services.biometrics.authenticateUser(promptMessage)),
    );
    if (result === 'authenticated' || result === 'noPasscode') dispatch(userAuthenticated());
    return result;
  };
}

/** Turns the lock on once the user has shown that they can open it. Resolves as `unlockApp` does. */
export function enableLock(promptMessage) {
  return async (dispatch) => {
    const result = await dispatch(unlockApp(promptMessage));
    if (result === 'authenticated') await dispatch(updateProfile({ biometricLock: true }));
    return result;
  };
}
