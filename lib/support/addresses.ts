/** The chat's address as people write it. Each reader throws with the cause. */
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { CHANNELS, type Chat } from './channels';

/** Gives +491512345678. */
function readNumber(written: string) {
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

function readTelegramName(written: string) {
  const name = written.replace(/^@\s*/, '');
  if (!/^[a-z]\w{3,31}$/i.test(name)) {
    throw new Error(
      `"${written}" is not a Telegram username: 4 to 32 letters, digits or _, starting with a letter.`,
    );
  }
  return name;
}

const READERS = {
  number: readNumber,
  numberBareInLinks: (written: string, pasted: boolean) =>
    readNumber(pasted ? written.replace(/^[1-9]/, '+$&') : written),
  telegramName: readTelegramName,
};

export function readChat(setting: string): Chat {
  // A number copied from a contact card comes wrapped in invisible direction marks.
  const value = setting
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .trim();
  const apps = Object.keys(CHANNELS) as Chat['app'][];
  for (const app of apps) {
    const read = READERS[CHANNELS[app].address];
    const named = new RegExp(`^${app}\\s*:\\s*(.*)$`, 'i').exec(value)?.[1];
    const pasted = [value, named ?? '']
      .map((text) => CHANNELS[app].pasted.exec(text.replace(/^(https?:\/\/)?(www\.)?/i, ''))?.[1])
      .find((address) => address !== undefined);
    if (pasted !== undefined) return { app, address: read(decodeURIComponent(pasted).trim(), true) };
    if (named !== undefined) return { app, address: read(named, false) };
  }
  const prefixes = apps.map((app) => `${app.toLowerCase()}:`).join(', ');
  throw new Error(
    `"${value}" names no channel. Start it with one of ${prefixes} or paste the channel's own link.`,
  );
}
