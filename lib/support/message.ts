import { wellFormed } from '../text/tidy';
import type { Details } from './details';
import type { Draft } from './draft';
import type { Link } from './prefill';
import { TOPICS } from './topics';

export const subjectOf = ({ topic, reference }: Draft) => `Stampfinch: ${TOPICS[topic]} (${reference})`;

const paragraphs = (...parts: (string | false)[]) => wellFormed(parts.filter(Boolean).join('\n\n'));

export const longMessage = (draft: Draft, { long }: Details) =>
  paragraphs(subjectOf(draft), draft.words.trim(), draft.withDetails && long);

/** The words come last, where their writer can go on typing. */
export const compactMessage = (draft: Draft, { compact }: Details) =>
  paragraphs(subjectOf(draft), draft.withDetails && compact, draft.words.trim());

export interface HandOver {
  url: string;
  /** Exactly what leaves the app. */
  text: string;
  /** Why the text goes by the clipboard, if it does. */
  copiedBecause?: 'too_long' | 'no_prefill';
}

/** The first of a message's `forms` that fits the link. No word is ever cut: if none fits, the first is copied. */
export function planHandOver(forms: [string, ...string[]], linkTo: (text: string) => Link): HandOver {
  const text = forms.find((form) => linkTo(form).complete);
  if (text) return { url: linkTo(text).url, text };
  return {
    url: linkTo('').url,
    text: forms[0],
    copiedBecause: linkTo('.').complete ? 'too_long' : 'no_prefill',
  };
}
