/** A failed API call. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ code, status = null, fieldErrors = {} }) {
    super(`API request failed with code=${code} status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }

  /** The session token is no longer valid (401) or its account was deleted (410). */
  get isSessionEnded() {
    return this.status === 401 || this.status === 410;
  }

  /** The server refused the request's content, so an identical retry would be refused too. */
  get isRejection() {
    return [400, 413, 422].includes(this.status);
  }
}
