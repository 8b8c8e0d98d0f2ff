import { AxiosError, isAxiosError } from 'axios';

import type { Schemas } from './apiTypes';

export type FailureCode = Schemas['ErrorCode'] | 'timeout' | 'unreachable';

/** Returns the server's error code or the transport failure, or null if `error` is no request's. */
export function getFailureCode(error: unknown): FailureCode | null {
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | null>(error)) {
    return null;
  }
  if (!error.response) {
    return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  }
  // A reply without a code comes from a proxy in front of the API.
  const proxyCode = error.response.status === 429 ? 'rate_limited' : 'unreachable';
  return error.response.data?.code ?? proxyCode;
}

export function getRetryAfterSeconds(error: unknown): number | null {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : NaN;
  return seconds > 0 ? seconds : null;
}
