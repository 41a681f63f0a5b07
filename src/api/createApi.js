import axios from 'axios';

import {AppError} from '../AppError';
import {SECOND_MS} from '../durations';
import {createClient} from './generated/client';
import {zErrorBody} from './generated/zod.gen';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Codes with which the server ends a sign-in. A proxy's bare 401 is not one. */
export const AUTHENTICATION_ERROR_CODES = [
  'unauthorized',
  'token_expired',
  'device_revoked',
  'account_deleted',
];

const toAppError = cause => {
  const body = zErrorBody.safeParse(cause.response?.data).data;
  if (body) {
    return new AppError(body.code, body.message);
  }
  // The axios error is not kept as the cause, because it holds the bearer token.
  if (axios.isCancel(cause)) {
    return new AppError('cancelled', 'request was aborted');
  }
  if (cause.code === 'ECONNABORTED' || cause.code === 'ETIMEDOUT') {
    return new AppError('timeout', cause.message);
  }
  return new AppError(
    axios.isAxiosError(cause) && !cause.response ? 'offline' : 'unavailable',
    cause.message,
  );
};

export const createApi = ({platform, getToken, onAuthenticationError}) => {
  const client = createClient({
    baseURL: platform.config.serverUrl,
    adapter: platform.network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    auth: getToken,
    throwOnError: true,
  });

  return {
    getToken,
    /**
     * Calls an operation of `generated/sdk.gen` and returns the validated body.
     * Throws an AppError with the server's code, or with `offline`, `timeout`,
     * `cancelled` or `unavailable`.
     */
    call: async (operation, options) => {
      try {
        return (await operation({client, ...options})).data;
      } catch (cause) {
        const error = toAppError(cause);
        if (AUTHENTICATION_ERROR_CODES.includes(error.code)) {
          onAuthenticationError?.(error.code);
        }
        throw error;
      }
    },
  };
};

const TRANSIENT_ERROR_CODES = [
  'offline',
  'timeout',
  'unavailable',
  'internal',
  'rate_limited',
  ...AUTHENTICATION_ERROR_CODES,
];

/** Tells whether the same request can succeed later, or after signing in again. */
export const isTransientError = error =>
  TRANSIENT_ERROR_CODES.includes(error.code);

/** For `catch` in background work that runs again by itself. */
export const ignoreTransientError = error => {
  if (!isTransientError(error)) {
    throw error;
  }
};
