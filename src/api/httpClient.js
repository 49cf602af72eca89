import axios from 'axios';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

// A response without this header came from something else, such as a proxy or a captive portal.
function getServerTime(response) {
  return response?.headers['x-server-time'];
}

// The axios error is not kept as `cause`, because it holds the request body and the token.
function convertToApiError({ code, response }) {
  if (!getServerTime(response)) {
    return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' });
  }
  return new ApiError({
    status: response.status,
    // The error of a file download is read as binary, and so has no code.
    code: response.data?.code ?? 'unexpected_response',
    fieldErrors: response.data?.fieldErrors,
  });
}

/** Returns an axios instance whose calls resolve to the response body or reject with ApiError. */
export function createHttpClient({ baseUrl, token, signal, onServerTime }) {
  const client = axios.create({
    baseURL: baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(
    (response) => {
      if (!getServerTime(response)) throw new ApiError({ code: 'unreachable' });
      onServerTime?.(Date.parse(getServerTime(response)));
      return response.data;
    },
    (error) => Promise.reject(convertToApiError(error)),
  );
  return client;
}
