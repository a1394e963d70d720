/** Only the build runs this. The app is handed the result, and so carries no table of phone numbers. */
import { z } from 'zod';
import { readChat } from './addresses';
import { type Hours, readSpans, readTimeZone } from './hours';

type Written = Partial<Record<'channel' | 'email' | 'hours' | 'timeZone', string>>;

/** Runs a setting's reader, and puts the setting's name before any cause that it throws. */
function readSetting<T>(name: string, read: () => T) {
  try {
    return read();
  } catch (error) {
    throw new Error(`EXPO_PUBLIC_SUPPORT_${name}: ${(error as Error).message}`);
  }
}

export const readChannel = (setting: string) => readSetting('CHANNEL', () => readChat(setting));

function readEmail(written: string) {
  const address = written.replace(/^mailto:/i, '').toLowerCase();
  if (!z.email().safeParse(address).success) throw new Error(`"${written}" is not an e-mail address.`);
  return address;
}

const readHours = (hours: string, timeZone: string | undefined): Hours => ({
  spans: readSetting('HOURS', () => readSpans(hours)),
  timeZone: readSetting('TIME_ZONE', () => {
    if (!timeZone) throw new Error('opening hours need a time zone, such as Europe/Berlin.');
    return readTimeZone(timeZone);
  }),
});

/** Throws on a wrong value. */
export const readSupportSettings = ({ channel, email, hours, timeZone }: Written) => ({
  chat: channel ? readChannel(channel) : undefined,
  email: email ? readSetting('EMAIL', () => readEmail(email)) : undefined,
  hours: hours ? readHours(hours, timeZone) : undefined,
});
export type SupportSettings = Partial<ReturnType<typeof readSupportSettings>>;
