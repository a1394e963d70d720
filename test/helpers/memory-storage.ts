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

/** Counts the bytes that iOS would write. One file lists every key, and holds each value of up to 1,024 characters. */
export function iosStorage(data = new Map()) {
  const storage = memoryStorage(data);
  const inline = (value) => (value?.length > 1024 ? null : value);
  const listSize = () =>
    Buffer.byteLength(
      JSON.stringify(Object.fromEntries([...data].map(([key, value]) => [key, inline(value)]))),
    );
  let bytes = 0;
  return {
    ...storage,
    written: () => bytes,
    async multiSet(pairs) {
      const listChanges = pairs.some(
        ([key, value]) => inline(value) !== null || inline(data.get(key)) !== null,
      );
      await storage.multiSet(pairs);
      for (const [, value] of pairs) if (inline(value) === null) bytes += Buffer.byteLength(value);
      if (listChanges) bytes += listSize();
    },
    async multiRemove(keys) {
      await storage.multiRemove(keys);
      bytes += listSize();
    },
  };
}
