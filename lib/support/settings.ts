import { z } from 'zod';
import { readChat, readSetting } from './channels';
import { type Hours, readSpans, readTimeZone } from './hours';

type Written = Partial<Record<'channel' | 'email' | 'hours' | 'timeZone', string>>;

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

/** Throws on a wrong value. The build runs this too, so that one never reaches a phone. */
export const readSupportSettings = ({ channel, email, hours, timeZone }: Written) => ({
  chat: channel ? { setting: channel, ...readChat(channel) } : undefined,
  email: email ? readSetting('EMAIL', () => readEmail(email)) : undefined,
  hours: hours ? readHours(hours, timeZone) : undefined,
});
