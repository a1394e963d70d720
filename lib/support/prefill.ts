import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { wellFormed } from '../text/tidy';
import { CHANNELS, type Chat, type Platform } from './channels';

/** Longer links fail in some chat apps. */
const LINK_LIMIT = 1800;

export interface Link {
  url: string;
  /** Whether the link carries all of the text. */
  complete: boolean;
}

/** Adds as many whole characters as fit. */
function withText(start: string, text: string): Link {
  const encodable = wellFormed(text);
  let url = start;
  for (const character of splitGraphemes(encodable)) {
    const encoded = encodeURIComponent(character).replaceAll("'", '%27');
    if (url.length + encoded.length > LINK_LIMIT) return { url, complete: false };
    url += encoded;
  }
  return { url, complete: encodable === text };
}

export function chatLink({ app, address }: Chat, text: string, platform: Platform): Link {
  const channel = CHANNELS[app];
  const beforeText = channel.beforeText?.(address, platform);
  if (!beforeText || !text) return { url: channel.url(address), complete: !text };
  return withText(channel.url(address) + beforeText, text);
}

export const emailLink = (address: string, subject: string, text: string) =>
  withText(`mailto:${address}?subject=${encodeURIComponent(subject)}&body=`, text.replace(/\r?\n/g, '\r\n'));
