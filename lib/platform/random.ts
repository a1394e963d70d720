import { getRandomValues } from 'expo-crypto';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const randomCode = (length: number) =>
  Array.from(getRandomValues(new Uint8Array(length)), (byte) => ALPHABET[byte % ALPHABET.length]).join('');

export const newClientId = () => randomCode(21);
