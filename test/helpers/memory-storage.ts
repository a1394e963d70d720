/** AsyncStorage in a Map. `beforeWrite` runs before each key is changed, and may throw or wait. */
export function memoryStorage(data = new Map(), beforeWrite = (_key, _value?) => {}) {
  return {
    data,
    getAllKeys: async () => [...data.keys()],
    multiGet: async (keys) => keys.map((key) => [key, data.get(key) ?? null]),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        await beforeWrite(key, value);
        data.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await beforeWrite(key);
        data.delete(key);
      }
    },
  };
}
