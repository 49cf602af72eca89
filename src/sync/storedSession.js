import { deleteCursor } from './changeFeed';
import { createDeviceStorage, createUserStorage, filterValuesByPrefix } from './jsonStorage';

// A wipe takes many writes. Its marker makes the next launch finish one that was killed or failed,
// which is why the functions below settle a wipe's promises instead of rejecting.
const WIPE_MARKER_PREFIX = 'wipe:';

async function finishWipe(services, userId) {
  const userStorage = createUserStorage(services.asyncStorage, userId);
  // A cursor that outlived its records would keep a later pull from restoring them.
  await deleteCursor(userStorage);
  await Promise.all([userStorage.removeAll(), services.openPdfDirectory(userId).deleteAllFiles()]);
  await createDeviceStorage(services.asyncStorage).removeValue(WIPE_MARKER_PREFIX + userId);
}

/** Deletes the credentials and the temporary files. The user's records and PDFs stay. */
export function deleteStoredSession(services) {
  return Promise.allSettled([
    services.tokenStore.deleteToken(),
    createDeviceStorage(services.asyncStorage).removeValue('userId'),
    services.files.deleteTemporaryFiles(),
  ]);
}

/** Deletes the stored session and everything that the device holds for `userId`. */
export async function wipeStoredSession(services, userId) {
  const deviceStorage = createDeviceStorage(services.asyncStorage);
  // Full storage refuses the marker, and must not prevent the wipe.
  await Promise.allSettled([deviceStorage.writeValue(WIPE_MARKER_PREFIX + userId, userId)]);
  await deleteStoredSession(services);
  await Promise.allSettled([finishWipe(services, userId)]);
}

export async function writeStoredSession(services, { userId, token }) {
  const deviceStorage = createDeviceStorage(services.asyncStorage);
  // In this order, an interruption never pairs one user's id with another user's token.
  await deviceStorage.removeValue('userId');
  await deviceStorage.removeValue(WIPE_MARKER_PREFIX + userId);
  await services.tokenStore.writeToken(token);
  await deviceStorage.writeValue('userId', userId);
}

/**
 * Deletes what an earlier launch left behind, and resolves to `{session, deviceValues}`, where
 * `session` is `{userId, token}` or null.
 */
export async function loadStoredSession(services) {
  const [{ values }, token] = await Promise.all([
    createDeviceStorage(services.asyncStorage).readAll(),
    services.tokenStore.readToken(),
  ]);
  const wipedUserIds = filterValuesByPrefix(values, WIPE_MARKER_PREFIX);
  const { userId, ...deviceValues } = Object.fromEntries(
    [...values].filter(([name]) => !name.startsWith(WIPE_MARKER_PREFIX)),
  );
  // The iOS keychain outlives a reinstall, so a token without `userId` is not a session.
  const hasSession = Boolean(userId && token) && !wipedUserIds.includes(userId);
  if (wipedUserIds.includes(userId)) await deleteStoredSession(services);
  await Promise.allSettled([
    ...wipedUserIds.map((wipedUserId) => finishWipe(services, wipedUserId)),
    services.files.deleteTemporaryFiles(),
  ]);
  return { session: hasSession ? { userId, token } : null, deviceValues };
}
