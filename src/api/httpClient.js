import axios from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

// The axios error is not kept as `cause`, because it holds the request body and the token.
function convertToApiError({ code, response }) {
  if (!response) return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' });
  return new ApiError({
    status: response.status,
    // A reverse proxy's error page, or an error read as binary, has no code.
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
    ({ data, headers }) => {
      // A 200 without this header came from something else, such as a captive portal.
      if (!headers['x-server-time']) throw new ApiError({ code: 'unreachable' });
      onServerTime?.(Date.parse(headers['x-server-time']));
      return data;
    },
    (error) => Promise.reject(convertToApiError(error)),
  );
  return client;
}
