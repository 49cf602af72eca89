import isEqual from 'fast-deep-equal';

const STORAGE_NAME = 'account';

/** Caches `{user, entitlements, monitor}`, which only the server writes, for offline reading. */
export function createAccountCache({ api, userStorage, storedValues, onAccountChange }) {
  let account = storedValues.get(STORAGE_NAME) ?? {};
  let invalidationCount = 1;
  let refreshedInvalidationCount = 0;

  // Memory is written first: the server already holds these fields, so a restart loses nothing.
  async function updateAccount(fields) {
    const updatedAccount = { ...account, ...fields };
    if (isEqual(updatedAccount, account)) return;
    account = updatedAccount;
    onAccountChange(account);
    await userStorage.writeValue(STORAGE_NAME, account);
  }

  onAccountChange(account);

  return {
    updateAccount,

    invalidateAccount() {
      invalidationCount += 1;
    },

    async refreshStaleAccount() {
      if (refreshedInvalidationCount === invalidationCount) return;
      const startInvalidationCount = invalidationCount;
      const startAccount = account;
      const [{ user }, { entitlements }, monitor] = await Promise.all([
        api.getAccount(),
        api.getEntitlements(),
        api.getMonitor(),
      ]);
      // An update that arrived during the requests is newer than their responses.
      if (account !== startAccount) return;
      await updateAccount({ user, entitlements, monitor });
      refreshedInvalidationCount = startInvalidationCount;
    },
  };
}
