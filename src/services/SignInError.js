/** A provider sign-in that returned no credential. `code` is a key of locales/en/errors.json. */
export class SignInError extends Error {
  constructor(code) {
    super(`Provider sign-in failed with code=${code}`);
    this.name = 'SignInError';
    this.code = code;
  }
}
