import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { wellFormed } from '../text/tidy';
import { type Platform, readChat } from './channels';

/** Longer links fail in some chat apps. */
const LINK_LIMIT = 1800;

export interface Link {
  url: string;
  /** Whether the link carries all of the text. */
  complete: boolean;
}

/** Adds as many whole characters as fit. */
function withText(start: string, text: string, limit: number): Link {
  const encodable = wellFormed(text);
  let url = start;
  for (const character of splitGraphemes(encodable)) {
    const encoded = encodeURIComponent(character).replaceAll("'", '%27');
    if (url.length + encoded.length > limit) return { url, complete: false };
    url += encoded;
  }
  return { url, complete: encodable === text };
}

/** The link that opens the support chat with `text` typed in. Throws on a bad setting. */
export function supportLink(setting: string, text: string, platform: Platform, limit = LINK_LIMIT): Link {
  const { channel, address } = readChat(setting);
  const beforeText = channel.beforeText?.(address, platform);
  if (!beforeText || !text) return { url: channel.url(address), complete: !text };
  return withText(channel.url(address) + beforeText, text, limit);
}

export const emailLink = (address: string, subject: string, text: string) =>
  withText(
    `mailto:${address}?subject=${encodeURIComponent(subject)}&body=`,
    text.replace(/\r?\n/g, '\r\n'),
    LINK_LIMIT,
  );
