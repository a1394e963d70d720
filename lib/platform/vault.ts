import * as SecureStore from 'expo-secure-store';
import { createMutex } from '../mutex';

// The secure store may refuse over 2 KB, and a character takes up to 4 bytes.
const PIECE = /[^]{1,500}/gu;
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const inTurn = createMutex();

const pieceKeys = async (key: string) => (await SecureStore.getItemAsync(key, options))?.split(' ') ?? [];
const removeAll = (keys: string[]) =>
  Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, options)));

/**
 * Holds the session, in pieces. The key itself lists the pieces and is written last,
 * so being killed halfway leaves the old session whole.
 */
export const vault = {
  getItem: (key: string) =>
    inTurn(async () => {
      const pieces = await Promise.all(
        (await pieceKeys(key)).map((name) => SecureStore.getItemAsync(name, options)),
      );
      return pieces.join('') || null;
    }),

  setItem: (key: string, value: string) =>
    inTurn(async () => {
      const old = await pieceKeys(key);
      const side = old[0] === `${key}.a0` ? 'b' : 'a';
      const pieces = (value.match(PIECE) ?? []).map((piece, i) => [`${key}.${side}${i}`, piece] as const);
      await Promise.all(pieces.map(([name, piece]) => SecureStore.setItemAsync(name, piece, options)));
      await SecureStore.setItemAsync(key, pieces.map(([name]) => name).join(' '), options);
      await removeAll(old);
    }),

  removeItem: (key: string) =>
    inTurn(async () => {
      await removeAll([key, ...(await pieceKeys(key))]);
    }),
};
