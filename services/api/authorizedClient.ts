import { isAxiosError, type AxiosInstance } from 'axios';

import type { Tokens } from './apiTypes';
import { createHttpClient } from './httpClient';
import { getFailureCode } from './requestFailure';
import type { TokenStore } from './tokenStore';

export type SessionRefusal = 'invalid_token' | 'account_deleted';

interface AuthorizedClientOptions {
  apiUrl: string;
  tokenStore: TokenStore;
  /** Called when the session can no longer be refreshed, and never for a network error. */
  onSessionRefused: (refusal: SessionRefusal) => Promise<void>;
}

const BEARER_PREFIX = 'Bearer ';

function formatBearer(tokens: Tokens): string {
  return `${BEARER_PREFIX}${tokens.accessToken}`;
}

/** A client that sends the access token, and on a 401 refreshes it and repeats the request once. */
export function createAuthorizedClient({
  apiUrl,
  tokenStore,
  onSessionRefused,
}: AuthorizedClientOptions): AxiosInstance {
  const client = createHttpClient(apiUrl);
  const plainClient = createHttpClient(apiUrl);
  let sharedRefresh: Promise<void> | null = null;

  async function refreshTokens(tokens: Tokens): Promise<void> {
    try {
      const { refreshToken } = tokens;
      const response = await plainClient.post<Tokens>('/auth/refresh', { refreshToken });
      await tokenStore.rotateTokens(tokens, response.data);
    } catch (error) {
      const code = getFailureCode(error);
      const isRefused = code === 'invalid_token' || code === 'account_deleted';
      if (isRefused && (await tokenStore.readTokens()) === tokens) {
        await onSessionRefused(code);
      }
      throw error;
    } finally {
      sharedRefresh = null;
    }
  }

  client.interceptors.request.use(async config => {
    const tokens = await tokenStore.readTokens();
    config.headers.Authorization = tokens && formatBearer(tokens);
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) {
      throw error;
    }
    const refusedToken = String(error.config.headers.Authorization).slice(BEARER_PREFIX.length);
    const tokens = await tokenStore.readTokens();
    // A request that left before the last refresh only needs repeating.
    if (tokens?.accessToken === refusedToken) {
      sharedRefresh ??= refreshTokens(tokens);
      await sharedRefresh;
    }
    const freshTokens = await tokenStore.readTokens();
    if (!freshTokens) {
      await onSessionRefused('invalid_token');
      throw error;
    }
    // A request of an earlier sign-in must not act on the account that is signed in now.
    if (!tokenStore.wasRotated(refusedToken)) {
      throw error;
    }
    error.config.headers.Authorization = formatBearer(freshTokens);
    return plainClient.request(error.config);
  });

  return client;
}
