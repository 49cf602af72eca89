import { runWithoutLock, userAuthenticated } from './lockSlice';
import { selectSessionStatus } from './sessionSlice';
import { startSession } from './sessionThunks';

function completeSignIn(session) {
  return async (dispatch, getState) => {
    // A slow provider can answer after the user has signed in by e-mail instead.
    if (selectSessionStatus(getState()) === 'signedIn') return;
    dispatch(userAuthenticated());
    await dispatch(startSession(session));
  };
}

export function requestEmailCode(email) {
  return (dispatch, getState, { services }) => services.createApi().requestEmailCode(email);
}

export function signInWithCode(email, code) {
  return async (dispatch, getState, { services }) => {
    await dispatch(completeSignIn(await services.createApi().verifyEmailCode(email, code)));
  };
}

/** `provider` is google or facebook. */
export function signInWithProvider(provider) {
  return async (dispatch, getState, { services }) => {
    const credential = await dispatch(
      runWithoutLock(() => services.oauth.requestCredential(provider)),
    );
    const session = await services.createApi().verifyOAuthToken({ provider, ...credential });
    await dispatch(completeSignIn(session));
  };
}
