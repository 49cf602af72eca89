const STORAGE_NAME = 'revision';
// Without one of these, the app would offer a blank record whose save replaces the server's.
const FIXED_ID_RECORD_NAME = /^record:(profile|document):/;

/** Pulls the server's changes after a stored revision cursor. */
export function createChangeFeed({ api, recordStore, userStorage, storedValues }) {
  let revision = storedValues.get(STORAGE_NAME);

  return {
    hasPulled: () => revision !== undefined,

    // The cursor is stored after the last page, so an interrupted first pull never looks complete.
    async pullChanges() {
      let page = { revision: revision ?? 0, hasMore: true };
      while (page.hasMore) {
        page = await api.getChanges(page.revision);
        await recordStore.applyChanges(page.changes);
      }
      if (page.revision === revision) return;
      await userStorage.writeValue(STORAGE_NAME, page.revision);
      revision = page.revision;
    },
  };
}

export function deleteCursor(userStorage) {
  return userStorage.removeValue(STORAGE_NAME);
}

async function persistRepair(userStorage, { hasCursor, corruptNames }) {
  if (hasCursor) await userStorage.writeValue(STORAGE_NAME, 0);
  else await deleteCursor(userStorage);
  const otherNames = corruptNames.filter((name) => name !== STORAGE_NAME);
  await Promise.all(otherNames.map(userStorage.removeValue));
}

/** Reads a user's stored values. Corrupt ones are removed, and the next pull restores them. */
export async function readAndRepairStorage(userStorage) {
  const { values, corruptNames } = await userStorage.readAll();
  if (corruptNames.length === 0) return { storedValues: values, wasRepaired: false };

  // A cursor of 0 pulls everything in the background. No cursor makes the app wait for that pull.
  const hadCursor = values.has(STORAGE_NAME) || corruptNames.includes(STORAGE_NAME);
  const hasCursor = hadCursor && !corruptNames.some((name) => FIXED_ID_RECORD_NAME.test(name));
  if (hasCursor) values.set(STORAGE_NAME, 0);
  else values.delete(STORAGE_NAME);
  // If storage is full, the corrupt values stay and the next launch repeats the repair.
  await Promise.allSettled([persistRepair(userStorage, { hasCursor, corruptNames })]);
  return { storedValues: values, wasRepaired: true };
}
