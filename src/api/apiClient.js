import axios from 'axios';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

const BODYLESS_STATUSES = [202, 204, 304];

/** False for what a proxy or an operator's captive portal answers in the server's place. */
const isApiResponse = ({ status, data }) => {
  if (status >= 400) {
    return typeof data?.code === 'string';
  }
  return BODYLESS_STATUSES.includes(status) || typeof data === 'object';
};

/**
 * Creates the axios instance that services call. A request resolves with the axios
 * response, or rejects with an ApiError (with axios's CanceledError when aborted).
 * Set `endsSession` in the config of a request that ends the session on the server:
 * the socket or a 401 may sign the user out before its response arrives.
 */
export const createApiClient = ({
  serverUrl,
  etagCache,
  getToken,
  getLanguage,
  onUnauthorized,
  onReachabilityChange,
}) => {
  const apiClient = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  const prepareRequest = config => {
    const token = getToken();
    const cachedEntry =
      config.method === 'get' && etagCache.getEntry(apiClient.getUri(config));

    config.headers.set('Accept-Language', getLanguage());
    if (token) {
      config.headers.set('Authorization', `Bearer ${token}`);
    }
    if (cachedEntry) {
      config.headers.set('If-None-Match', cachedEntry.etag);
      // Otherwise fetch adds `no-cache`, which makes the server ignore If-None-Match.
      config.headers.set('Cache-Control', 'max-age=0');
    }
    return { ...config, requestContext: { token, cachedEntry } };
  };

  const rejectAsUnreachable = (code, message) => {
    onReachabilityChange(false);
    throw new ApiError({ code, message });
  };

  const handleResponse = response => {
    const { config, status, headers, data } = response;
    const { token, cachedEntry } = config.requestContext;

    if (!isApiResponse(response)) {
      rejectAsUnreachable(
        'unreachable',
        `${config.url} answered ${status} with a body that is not the API's`,
      );
    }
    onReachabilityChange(true);

    // This check precedes the 401 check: a 401 ends only the session that received it.
    const isExpectedSignOut = config.endsSession && !getToken();
    if (token && token !== getToken() && !isExpectedSignOut) {
      throw new ApiError({
        code: 'session_changed',
        message: `The session that requested ${config.url} has ended`,
      });
    }
    if (status === 401 && token) {
      onUnauthorized();
    }
    if (status >= 400) {
      throw new ApiError({ ...data, status });
    }
    if (status === 304) {
      return { ...response, data: cachedEntry.data };
    }
    if (config.method === 'get' && headers.etag) {
      etagCache.saveEntry(apiClient.getUri(config), {
        etag: headers.etag,
        data,
      });
    }
    return response;
  };

  const handleTransportError = error => {
    if (axios.isCancel(error)) {
      throw error;
    }
    const hasTimedOut = error.code === axios.AxiosError.ETIMEDOUT;
    rejectAsUnreachable(hasTimedOut ? 'timeout' : 'unreachable', error.message);
  };

  // Synchronous, so that a request carries the session that was current at the call.
  apiClient.interceptors.request.use(prepareRequest, null, {
    synchronous: true,
  });
  apiClient.interceptors.response.use(handleResponse, handleTransportError);

  return apiClient;
};
