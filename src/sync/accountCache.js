import isEqual from 'fast-deep-equal';

const STORAGE_NAME = 'account';

const FIELD_LOADERS = {
  user: async (api) => (await api.getAccount()).user,
  entitlements: async (api) => (await api.getEntitlements()).entitlements,
  monitor: (api) => api.getMonitor(),
};
const FIELD_NAMES = Object.keys(FIELD_LOADERS);

/** Caches `{user, entitlements, monitor}`, which only the server writes, for offline reading. */
export function createAccountCache({ api, userStorage, storedValues, onAccountChange }) {
  const staleNames = new Set(FIELD_NAMES);
  let account = storedValues.get(STORAGE_NAME) ?? {};
  let storedAccount = account;

  // Memory is written first: the server already holds these fields, so a restart loses nothing.
  function updateAccount(fields) {
    const updatedAccount = { ...account, ...fields };
    if (isEqual(updatedAccount, account)) return;
    account = updatedAccount;
    onAccountChange(account);
  }

  function invalidateFields(names = FIELD_NAMES) {
    names.forEach((name) => staleNames.add(name));
  }

  async function loadFields(names) {
    const loadEntry = async (name) => [name, await FIELD_LOADERS[name](api)];
    return Object.fromEntries(await Promise.all(names.map(loadEntry)));
  }

  onAccountChange(account);

  return {
    invalidateFields,
    updateAccount,

    async refreshStaleFields() {
      const names = [...staleNames];
      const startAccount = account;
      staleNames.clear();
      try {
        const fields = await loadFields(names);
        // An update that arrived during the requests is newer than their responses.
        if (account === startAccount) updateAccount(fields);
        else invalidateFields(names);
      } catch (error) {
        invalidateFields(names);
        throw error;
      }
    },

    async persistAccount() {
      const currentAccount = account;
      if (currentAccount === storedAccount) return;
      await userStorage.writeValue(STORAGE_NAME, currentAccount);
      storedAccount = currentAccount;
    },
  };
}
