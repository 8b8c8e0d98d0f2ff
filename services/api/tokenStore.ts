import { Mutex } from 'async-mutex';

import type { Keychain } from '../keychain';
import type { Tokens } from './apiTypes';

/** The session's tokens. The keychain is read on first use, so start-up never waits for it. */
export class TokenStore {
  private readonly keychain: Keychain;
  private readonly lock = new Mutex();
  private readonly rotatedAccessTokens = new Set<string>();
  private cachedTokens: Tokens | null | undefined;

  constructor(keychain: Keychain) {
    this.keychain = keychain;
  }

  readTokens(): Promise<Tokens | null> {
    return this.lock.runExclusive(async () => {
      if (this.cachedTokens === undefined) {
        const secret = await this.keychain.readSecret();
        this.cachedTokens = secret === null ? null : (JSON.parse(secret) as Tokens);
      }
      return this.cachedTokens;
    });
  }

  /** Whether a refresh, rather than another sign-in, has replaced `accessToken`. */
  wasRotated(accessToken: string): boolean {
    return this.rotatedAccessTokens.has(accessToken);
  }

  writeTokens(tokens: Tokens): Promise<void> {
    return this.lock.runExclusive(() => {
      this.rotatedAccessTokens.clear();
      return this.saveTokens(tokens);
    });
  }

  /** Does nothing if a sign-out or sign-in has replaced `previousTokens` in the meantime. */
  rotateTokens(previousTokens: Tokens, tokens: Tokens): Promise<void> {
    return this.lock.runExclusive(async () => {
      if (this.cachedTokens === previousTokens) {
        await this.saveTokens(tokens);
        this.rotatedAccessTokens.add(previousTokens.accessToken);
      }
    });
  }

  deleteTokens(): Promise<void> {
    return this.lock.runExclusive(() => {
      this.cachedTokens = null;
      return this.keychain.deleteSecret();
    });
  }

  private async saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    const tokens = { accessToken, refreshToken };
    await this.keychain.writeSecret(JSON.stringify(tokens));
    this.cachedTokens = tokens;
  }
}
