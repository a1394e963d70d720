export type Platform = 'ios' | 'android' | 'web';

interface Channel {
  address: 'number' | 'numberBareInLinks' | 'telegramName';
  /** The channel's own links. The first group is the address. */
  pasted: RegExp;
  display?(address: string): string;
  url(address: string): string;
  /** What goes between the url and the text, or nothing where the channel cannot prefill. */
  beforeText?(address: string, platform: Platform): string | undefined;
}

const channels = <App extends string>(rows: Record<App, Channel>) => rows;

/** An app's name is also the prefix of its setting, in any case. */
export const CHANNELS = channels({
  WhatsApp: {
    address: 'numberBareInLinks',
    pasted: /^(?:wa\.me\/|(?:(?:api|web)\.whatsapp\.com\/|whatsapp:\/\/)send\/?\?(?:.*&)?phone=)([^/?&#]*)/i,
    // Not wa.me, whose redirect is reported to garble emoji.
    url: (number) => `https://api.whatsapp.com/send?phone=${number.slice(1)}`,
    beforeText: () => '&text=',
  },
  Telegram: {
    address: 'telegramName',
    pasted: /^(?:t|telegram)\.me\/([^/?#]*)/i,
    display: (name) => `@${name}`,
    url: (name) => `https://t.me/${name}`,
    beforeText: (name) => (/bot$/i.test(name) ? undefined : '?text='),
  },
  Signal: {
    address: 'number',
    pasted: /^signal\.me\/?#p\/(.*)/i,
    url: (number) => `https://signal.me/#p/${number}`,
  },
  SMS: {
    address: 'number',
    pasted: /^sms:(?:\/\/)?([^?&]*)/i,
    url: (number) => `sms:${number}`,
    beforeText: (_, platform) => (platform === 'ios' ? '&body=' : '?body='),
  },
});

export interface Chat {
  app: keyof typeof CHANNELS;
  address: string;
}

export const displayAddress = ({ app, address }: Chat) => CHANNELS[app].display?.(address) ?? address;
