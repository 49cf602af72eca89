const STORAGE_NAME = 'revision';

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

/** Reads a user's stored values. Corrupt ones are removed, and the next pull restores them. */
export async function readAndRepairStorage(userStorage) {
  const { values, corruptNames } = await userStorage.readAll();
  if (corruptNames.length > 0) {
    if (values.has(STORAGE_NAME)) {
      values.set(STORAGE_NAME, 0);
      await userStorage.writeValue(STORAGE_NAME, 0);
    }
    await Promise.all(corruptNames.map(userStorage.removeValue));
  }
  return { storedValues: values, wasRepaired: corruptNames.length > 0 };
}
