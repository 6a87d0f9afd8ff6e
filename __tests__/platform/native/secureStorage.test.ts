import EncryptedStorage from 'react-native-encrypted-storage';

import { createSecureStorage } from '@/platform/native/secureStorage';

const mockKeychain = new Map<string, string>();

// The iOS module.
jest.mock('react-native-encrypted-storage', () => ({
  getItem: async (key: string) => mockKeychain.get(key),
  setItem: async (key: string, value: string) => mockKeychain.set(key, value),
  clear: async () => mockKeychain.clear(),
  async removeItem(key: string) {
    if (!mockKeychain.delete(key)) {
      throw Object.assign(new Error('Not found'), { code: '-25300' });
    }
  },
}));

/** The app's own storage, which an uninstall deletes. */
function createInstallation() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    async setItem(key: string, value: string) {
      values.set(key, value);
    },
    removeItem: jest.fn(),
  };
}

beforeEach(() => mockKeychain.clear());

test('keeps a value across launches', async () => {
  const installation = createInstallation();
  await createSecureStorage(installation).setItem('token', 'secret');

  expect(await createSecureStorage(installation).getItem('token')).toBe(
    'secret',
  );
});

test('drops a value left by a previous installation', async () => {
  await createSecureStorage(createInstallation()).setItem('token', 'secret');

  expect(
    await createSecureStorage(createInstallation()).getItem('token'),
  ).toBeNull();
});

test('resolves when the key to remove is absent', async () => {
  const storage = createSecureStorage(createInstallation());

  await expect(storage.removeItem('token')).resolves.toBeUndefined();
});

test('rejects when the keychain refuses a removal', async () => {
  const error = Object.assign(new Error('Locked'), { code: '-25308' });
  (
    jest.spyOn(EncryptedStorage, 'removeItem') as jest.Mock
  ).mockRejectedValueOnce(error);
  const storage = createSecureStorage(createInstallation());

  await expect(storage.removeItem('token')).rejects.toBe(error);
});
