import type { Keychain } from '../../services/keychain';

export function createFakeKeychain(): Keychain {
  let storedSecret: string | null = null;
  return {
    readSecret: async () => storedSecret,
    writeSecret: async secret => {
      storedSecret = secret;
    },
    deleteSecret: async () => {
      storedSecret = null;
    },
  };
}
