const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/**
 * In-memory AsyncStorage with the stricter behavior of each platform. Set
 * `shouldFail({ type, key })`, where `type` is 'read', 'write' or 'list', to inject failures.
 */
export function createFakeStorage(entries = []) {
  const storage = {
    values: new Map(entries),
    operations: [],
    shouldFail: () => false,

    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => deleteValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),

    // Not atomic, as on iOS.
    multiSet: async (pairs) =>
      requireItems(pairs).forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async (keys) => requireItems(keys).forEach(deleteValue),

    async getAllKeys() {
      recordOperation('list', '');
      return [...storage.values.keys()];
    },
  };

  function requireItems(items) {
    if (items.length === 0) throw new Error('expected a non-empty array');
    return items;
  }

  function recordOperation(type, key) {
    storage.operations.push({ type, key });
    if (storage.shouldFail({ type, key })) throw new Error(`injected ${type} failure for "${key}"`);
  }

  function readValue(key) {
    recordOperation('read', key);
    const value = storage.values.get(key) ?? null;
    // Android accepts an oversized write and then fails to read it.
    if (value !== null && new TextEncoder().encode(value).length > MAX_READABLE_BYTES) {
      throw new Error(`value of "${key}" exceeds ${MAX_READABLE_BYTES} bytes`);
    }
    return value;
  }

  function writeValue(key, value) {
    recordOperation('write', key);
    if (typeof value !== 'string') throw new TypeError(`value of "${key}" is not a string`);
    storage.values.set(key, value);
  }

  function deleteValue(key) {
    recordOperation('write', key);
    storage.values.delete(key);
  }

  return storage;
}
