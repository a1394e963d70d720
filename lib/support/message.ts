import { wellFormed } from '../text/tidy';
import type { Platform } from './channels';
import type { Draft } from './draft';
import { type Link, supportLink } from './link';
import { TOPICS } from './topics';

/** One phone reads a code off another's screen comfortably up to here. */
const QR_LIMIT = 300;

export const subjectOf = ({ topic, reference }: Draft) => `Stampfinch: ${TOPICS[topic]} (${reference})`;

export const messageOf = (draft: Draft, details = '') =>
  wellFormed(
    [subjectOf(draft), draft.words.trim(), draft.withDetails && details].filter(Boolean).join('\n\n'),
  );

export interface HandOver {
  url: string;
  /** Exactly what leaves the app. */
  text: string;
  way: 'link' | 'link_without_details' | 'clipboard_too_long' | 'clipboard_no_prefill';
}

/** Details go first when the link is too long. The user's words are never cut: they go by the clipboard. */
export function planHandOver(draft: Draft, details: string, linkTo: (text: string) => Link): HandOver {
  const whole = messageOf(draft, details);
  for (const text of [whole, messageOf(draft)]) {
    const { url, complete } = linkTo(text);
    if (complete) return { url, text, way: text === whole ? 'link' : 'link_without_details' };
  }
  const prefills = linkTo(subjectOf(draft)).complete;
  return { url: linkTo('').url, text: whole, way: prefills ? 'clipboard_too_long' : 'clipboard_no_prefill' };
}

/** The short form for "Continue on my phone": the words go along only if all of them fit. */
export function planQrCode(setting: string, draft: Draft) {
  const anyPhone: Platform = 'web';
  const linkTo = (text: string) => supportLink(setting, text, anyPhone, QR_LIMIT);
  const text = [messageOf(draft), subjectOf(draft)].find((form) => linkTo(form).complete) ?? '';
  return { url: linkTo(text).url, text };
}
