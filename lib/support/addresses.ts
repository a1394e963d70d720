/** Numbers and names as people write them. Each reader throws with the cause. */
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Gives +491512345678. */
export function readNumber(written: string) {
  if (!/^[\d\s()./+\u2010-\u2015-]+$/.test(written)) throw new Error(`"${written}" is not a phone number.`);
  // Eleven digits or more with nothing else is how WhatsApp writes an international number.
  const international = written
    .replace(/^([1-9]\d{10,})$/, '+$1')
    .replace(/[^\d+]/g, '')
    .replace(/^00/, '+');
  if (!international.startsWith('+')) throw new Error(`"${written}" has no country code. Start it with +.`);
  const number = parsePhoneNumberFromString(international, { extract: false });
  if (!number?.isPossible())
    throw new Error(`"${written}" has an unknown country code, or the wrong number of digits.`);
  return String(number.number);
}

export function readTelegramName(written: string) {
  const name = written.replace(/^@\s*/, '');
  if (!/^[a-z]\w{3,31}$/i.test(name)) {
    throw new Error(
      `"${written}" is not a Telegram username: 4 to 32 letters, digits or _, starting with a letter.`,
    );
  }
  return name;
}
