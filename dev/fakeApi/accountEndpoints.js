import { ApiError } from '../../src/api/ApiError';
import { consumeEmailCode, findAccountByEmail } from './authEndpoints';

const SANDBOX_RECEIPT = /^sandbox(?::(.+))?$/;

export function publishChange(account, topic) {
  account.changeListeners.forEach((listener) => listener(topic));
}

/** The endpoints that need a session. `getAccount()` throws when the token is not valid. */
export function createAccountEndpoints({ database, token, getAccount }) {
  function writeRecord(record) {
    const change = getAccount().records.writeRecord(record);
    publishChange(getAccount(), 'records');
    return change;
  }

  return {
    getAccount: () => ({ user: getAccount().user }),

    putAccountEmail(email, code) {
      const account = getAccount();
      consumeEmailCode(database, email, code);
      if ((findAccountByEmail(database, email) ?? account) !== account) {
        throw new ApiError({ status: 409, code: 'email_taken' });
      }
      account.user = { ...account.user, email };
      publishChange(account, 'account');
      return { user: account.user };
    },

    deleteAccount() {
      const account = getAccount();
      account.isDeleted = true;
      publishChange(account, 'account');
    },

    deleteSession() {
      getAccount();
      database.accountsByToken.delete(token);
    },

    putRecord: writeRecord,
    deleteRecord: (record) => writeRecord({ ...record, data: null }),
    getChanges: (sinceRevision) => getAccount().records.getChanges(sinceRevision),

    putFile(key, bytes) {
      getAccount().files.set(key, bytes);
    },

    getFile(key) {
      const bytes = getAccount().files.get(key);
      if (!bytes) throw new ApiError({ status: 404, code: 'not_found' });
      return bytes;
    },

    getEntitlements: () => ({ entitlements: getAccount().entitlements }),

    postEntitlement({ productId, receipt }) {
      const account = getAccount();
      const match = SANDBOX_RECEIPT.exec(receipt);
      if (!match) throw new ApiError({ status: 422, code: 'receipt_rejected' });
      const expiresAt = match[1] ?? null;
      const active = !expiresAt || Date.parse(expiresAt) > database.clock.getTime();
      account.entitlements = [{ productId, active, expiresAt }];
      publishChange(account, 'account');
      return { entitlements: account.entitlements };
    },
  };
}
