/** The part of AsyncStorage that the history store uses. */
export function createMemoryStorage() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => valuesByKey.set(key, value),
    removeItem: async (key) => valuesByKey.delete(key),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => valuesByKey.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key)),
  };
}
