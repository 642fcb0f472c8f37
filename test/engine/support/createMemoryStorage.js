/** The part of AsyncStorage's API that the app uses, over `textByKey`. */
export function createMemoryStorage(textByKey = new Map()) {
  const getText = (key) => textByKey.get(key) ?? null;
  const multiSet = async (rows) => rows.forEach(([key, text]) => textByKey.set(key, text));
  const multiRemove = async (keys) => keys.forEach((key) => textByKey.delete(key));

  return {
    getAllKeys: async () => [...textByKey.keys()],
    getItem: async (key) => getText(key),
    setItem: (key, text) => multiSet([[key, text]]),
    removeItem: (key) => multiRemove([key]),
    multiGet: async (keys) => keys.map((key) => [key, getText(key)]),
    multiSet,
    multiRemove,
  };
}
