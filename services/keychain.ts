/** Encrypted storage for one secret. On iOS the secret can outlive a reinstall. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
