export const held = new Map();

export const getItemAsync = async (key) => held.get(key) ?? null;

export const deleteItemAsync = async (key) => void held.delete(key);

export const setItemAsync = jest.fn(async (key, value) => {
  if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) throw new Error('The secure store refused.');
  // Through UTF-8 and back, which spoils half a character as the real one does.
  held.set(key, Buffer.from(value).toString());
});
