import {
  clearService,
  deleteItem,
  getItem,
  setItem,
  type SensitiveInfoOptions,
} from 'react-native-sensitive-info';
import type {KeyValueStorage, SecureStorage} from './index';

// Without `accessControl`, the library asks for biometrics on every read.
const OPTIONS: SensitiveInfoOptions = {
  service: 'jp.nazuna.app',
  accessControl: 'none',
};

const INSTALLED_KEY = 'secureStorage:installed';

/** The iOS keychain outlives the app, and would sign a new install in as the last member. */
async function forgetEarlierInstall(storage: KeyValueStorage): Promise<void> {
  if ((await storage.getItem(INSTALLED_KEY)) === null) {
    await clearService(OPTIONS);
    await storage.setItem(INSTALLED_KEY, 'true');
  }
}

/** `storage` is the ordinary kind, which is deleted with the app. */
export function createSecureStorage(storage: KeyValueStorage): SecureStorage {
  // Unreadable storage is no sign of a new install, and must not cost the sign-in.
  const ready = forgetEarlierInstall(storage).catch(() => {});

  return {
    async getItem(key) {
      await ready;
      // A read that throws would stop Firebase Auth from starting, and with it every request.
      const item = await getItem(key, OPTIONS).catch(() => null);
      return item?.value ?? null;
    },
    async setItem(key, value) {
      await ready;
      await setItem(key, value, OPTIONS);
    },
    async removeItem(key) {
      await ready;
      await deleteItem(key, OPTIONS);
    },
    clear: () => clearService(OPTIONS),
  };
}
