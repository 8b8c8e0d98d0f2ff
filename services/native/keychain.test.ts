import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { nativeKeychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const passwords = new Map();
  setGenericPassword.mockImplementation(async (_username, password, { service }) => {
    passwords.set(service, { password });
    return { service };
  });
  getGenericPassword.mockImplementation(async ({ service }) => passwords.get(service) ?? false);
  resetGenericPassword.mockImplementation(async ({ service }) => passwords.delete(service));
});

test('reads the secret that was written', async () => {
  await nativeKeychain.writeSecret('token');
  expect(await nativeKeychain.readSecret()).toBe('token');
});

test('reads null after a delete', async () => {
  await nativeKeychain.writeSecret('token');
  await nativeKeychain.deleteSecret();
  expect(await nativeKeychain.readSecret()).toBeNull();
});

test('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(nativeKeychain.writeSecret('token')).rejects.toThrow('refused');
});
