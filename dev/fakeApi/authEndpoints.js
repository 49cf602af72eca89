import { ApiError } from '../../src/api/ApiError';
import { createRecordTable } from './recordTable';

export function findAccountByEmail(database, email) {
  return database.accounts.find((account) => !account.isDeleted && account.user.email === email);
}

function createAccount(database, { authProvider, email, providerToken }) {
  const account = {
    user: {
      id: `user-${database.accounts.length + 1}`,
      authProvider,
      email,
      suggestedEmail: null,
      createdAt: new Date(database.clock.getTime()).toISOString(),
    },
    providerToken,
    isDeleted: false,
    records: createRecordTable(database.clock),
    files: new Map(),
    entitlements: [],
    monitor: {},
    devices: new Map(),
    changeListeners: new Set(),
  };
  database.accounts.push(account);
  return account;
}

export function findOrCreateEmailAccount(database, email, authProvider = 'email') {
  return findAccountByEmail(database, email) ?? createAccount(database, { authProvider, email });
}

export function createSession(database, account) {
  database.sessionCount += 1;
  const token = `token-${database.sessionCount}`;
  database.accountsByToken.set(token, account);
  return { token, user: account.user };
}

export function consumeEmailCode({ codesByEmail }, email, code) {
  if (!codesByEmail.has(email)) throw new ApiError({ status: 400, code: 'code_expired' });
  if (codesByEmail.get(email) !== code) throw new ApiError({ status: 400, code: 'code_invalid' });
  codesByEmail.delete(email);
}

export function createAuthEndpoints(database) {
  return {
    requestEmailCode(email) {
      const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
      database.codesByEmail.set(email, code);
    },

    verifyEmailCode(email, code) {
      consumeEmailCode(database, email, code);
      return createSession(database, findOrCreateEmailAccount(database, email));
    },

    // Any token is valid: the same token is the same user, and an address becomes theirs.
    verifyOAuthToken({ provider, token }) {
      if (token.includes('@')) {
        return createSession(database, findOrCreateEmailAccount(database, token, provider));
      }
      const providerToken = `${provider}:${token}`;
      const account =
        database.accounts.find(
          (candidate) => !candidate.isDeleted && candidate.providerToken === providerToken,
        ) ?? createAccount(database, { authProvider: provider, email: null, providerToken });
      return createSession(database, account);
    },
  };
}
