import { type AppServices, type KeyValueStorage, setServices } from '@/lib/services';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 ** 2;

/** AsyncStorage in memory, with Android's limit on the size of a readable value. */
export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Hands in empty storage, plus the services that a test needs. */
export function installTestServices(overrides: Partial<AppServices> = {}): AppServices {
  const services = {
    apiUrl: 'http://127.0.0.1',
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    push: null,
    createMediaSource: (uri) => ({ uri }),
    clearMediaCache: async () => {},
    reportError(error) {
      throw error;
    },
    ...overrides,
  } as AppServices;
  setServices(services);
  return services;
}
