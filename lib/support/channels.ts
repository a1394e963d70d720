import { readNumber, readTelegramName } from './addresses';

export type Platform = 'ios' | 'android' | 'web';

interface Channel {
  /** Also the prefix of its setting, in any case. */
  name: string;
  /** The channel's own links. The first group is the address. */
  pasted?: RegExp;
  read(written: string, pasted: boolean): string;
  display?(address: string): string;
  url(address: string): string;
  /** What goes between the url and the text, or nothing where the channel cannot prefill. */
  beforeText?(address: string, platform: Platform): string | undefined;
}

const CHANNELS: Channel[] = [
  {
    name: 'WhatsApp',
    pasted: /^(?:wa\.me\/|(?:(?:api|web)\.whatsapp\.com\/|whatsapp:\/\/)send\/?\?(?:.*&)?phone=)([^/?&#]*)/i,
    read: (written, pasted) => readNumber(pasted ? written.replace(/^[1-9]/, '+$&') : written),
    // Not wa.me, whose redirect is reported to garble emoji.
    url: (number) => `https://api.whatsapp.com/send?phone=${number.slice(1)}`,
    beforeText: () => '&text=',
  },
  {
    name: 'Telegram',
    pasted: /^(?:t|telegram)\.me\/([^/?#]*)/i,
    read: readTelegramName,
    display: (name) => `@${name}`,
    url: (name) => `https://t.me/${name}`,
    beforeText: (name) => (/bot$/i.test(name) ? undefined : '?text='),
  },
  {
    name: 'Signal',
    pasted: /^signal\.me\/?#p\/(.*)/i,
    read: readNumber,
    url: (number) => `https://signal.me/#p/${number}`,
  },
  {
    name: 'SMS',
    pasted: /^sms:(?:\/\/)?([^?&]*)/i,
    read: readNumber,
    url: (number) => `sms:${number}`,
    beforeText: (_, platform) => (platform === 'ios' ? '&body=' : '?body='),
  },
];

export interface Chat {
  channel: Channel;
  address: string;
}

/** Runs a setting's reader, and puts the setting's name before any cause that it throws. */
export function readSetting<T>(name: string, read: () => T) {
  try {
    return read();
  } catch (error) {
    throw new Error(`EXPO_PUBLIC_SUPPORT_${name}: ${(error as Error).message}`);
  }
}

export const readChat = (setting: string): Chat =>
  readSetting('CHANNEL', () => {
    // A number copied from a contact card comes wrapped in invisible direction marks.
    const value = setting
      .normalize('NFKC')
      .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
      .trim();
    for (const channel of CHANNELS) {
      const named = new RegExp(`^${channel.name}\\s*:\\s*(.*)$`, 'i').exec(value)?.[1];
      const pasted = [value, named ?? '']
        .map((text) => channel.pasted?.exec(text.replace(/^(https?:\/\/)?(www\.)?/i, ''))?.[1])
        .find((address) => address !== undefined);
      if (pasted !== undefined)
        return { channel, address: channel.read(decodeURIComponent(pasted).trim(), true) };
      if (named !== undefined) return { channel, address: channel.read(named, false) };
    }
    const prefixes = CHANNELS.map(({ name }) => `${name.toLowerCase()}:`).join(', ');
    throw new Error(
      `"${value}" names no channel. Start it with one of ${prefixes} or paste the channel's own link.`,
    );
  });

export const displayAddress = ({ channel, address }: Chat) => channel.display?.(address) ?? address;
