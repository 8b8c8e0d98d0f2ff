import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** A client for the routes that need no token. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Without this, a timeout and an aborted connection share the code ECONNABORTED.
    transitional: { clarifyTimeoutError: true },
  });
}
