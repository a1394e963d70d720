/** Serials, card codes and invite codes are Crockford base 32. */

export const SERIAL_LENGTH = 21;

const ALPHABET = '[0-9A-HJKMNP-TV-Z]';
const SERIAL = new RegExp(`^${ALPHABET}{${SERIAL_LENGTH}}$`);
const CARD_CODE = new RegExp(`^${ALPHABET}{6}$`);

/** Forgives case, spaces, dashes, O for 0, and I or L for 1. */
export const cleanCode = (typed: string) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200B\u2010-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const isSerial = (code: string) => SERIAL.test(code);

export const isCardCode = (code: string) => CARD_CODE.test(code);

export const cardCode = (serial: string) => serial.slice(-6);
