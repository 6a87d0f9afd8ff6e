import pLimit from 'p-limit';
import EncryptedStorage from 'react-native-encrypted-storage';

import type { KeyValueStorage } from '../storageServices';
import { getErrorCode } from './getErrorCode';

const INITIALIZED_KEY = 'secureStorage.initialized';
/** The iOS keychain's errSecItemNotFound. */
const ITEM_NOT_FOUND = '-25300';

/**
 * The iOS keychain outlives an uninstall and `keyValueStorage` does not, so a
 * flag in the latter detects a new installation, which starts without secrets.
 */
export function createSecureStorage(
  keyValueStorage: KeyValueStorage,
): KeyValueStorage {
  const enqueueTask = pLimit(1);

  function runInitialized<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      if ((await keyValueStorage.getItem(INITIALIZED_KEY)) === null) {
        await EncryptedStorage.clear();
        await keyValueStorage.setItem(INITIALIZED_KEY, 'true');
      }
      return task();
    });
  }

  return {
    async getItem(key) {
      // iOS resolves to undefined for an absent key.
      const value = await runInitialized(() => EncryptedStorage.getItem(key));
      return value ?? null;
    },
    async setItem(key, value) {
      await runInitialized(() => EncryptedStorage.setItem(key, value));
    },
    async removeItem(key) {
      try {
        await runInitialized(() => EncryptedStorage.removeItem(key));
      } catch (error) {
        if (getErrorCode(error) !== ITEM_NOT_FOUND) {
          throw error;
        }
      }
    },
  };
}
