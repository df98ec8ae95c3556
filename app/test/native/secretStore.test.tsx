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

it('reads the keychain item of release 1.0.0', async () => {
  await setGenericPassword('session', 'token-1.0.0', { service: 'com.towboard.app.session' });

  expect(await secretStore.getSecret('session')).toBe('token-1.0.0');
});

it('keeps the signed-out sessions when the session is deleted', async () => {
  await secretStore.setSecret('signed-out-sessions', 'token-1');
  await secretStore.setSecret('session', 'token-2');

  await secretStore.deleteSecret('session');

  expect(await secretStore.getSecret('signed-out-sessions')).toBe('token-1');
});

it('returns null after the token is deleted', async () => {
  await secretStore.setSecret('session', 'token-1');

  await secretStore.deleteSecret('session');

  expect(await secretStore.getSecret('session')).toBeNull();
});

it('keeps the token readable while locked, on this device only', async () => {
  await secretStore.setSecret('session', 'token-1');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

it('rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secretStore.setSecret('session', 'token-1')).rejects.toThrow('did not store');
});
