import { setGenericPassword } from 'react-native-keychain';

import { secretStore } from '../../src/services/native/secretStore';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => entries.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entries.set(service, { username, password });
      return { service };
    }),
  };
});

it('returns the stored token', async () => {
  await secretStore.setSecret('session', 'token-1');

  expect(await secretStore.getSecret('session')).toBe('token-1');
});

it('returns null after the token is cleared', async () => {
  await secretStore.setSecret('session', 'token-1');

  await secretStore.deleteSecret('session');

  expect(await secretStore.getSecret('session')).toBeNull();
});

it('restricts the token to this device', async () => {
  await secretStore.setSecret('session', 'token-1');

  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/);
});

it('rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secretStore.setSecret('session', 'token-1')).rejects.toThrow('did not store');
});
