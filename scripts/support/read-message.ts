/** Reads what lib/support/details.ts wrote, in this release or an earlier one, out of a pasted chat or e-mail. */
import snakeCase from 'lodash/snakeCase';
import { type Trouble, TROUBLES } from '../../lib/support/troubles';

const SUBJECT = /Stampfinch: [^()]{1,40}\((SF-\w{6})\)/;

/** Each fact in the long form, then in the compact one. */
const FACTS = {
  app: /App: ([\d.]+)|APP-([\d.]+)/,
  shop: /Shop: .{0,200}?\(([\da-f-]{36})\)|SHOP-([\dA-F]{8}-[\dA-F]{4})/,
  till: /Till: .{0,200}?\(([\da-f]{8})\)|TILL-([\dA-F]{8})/,
  pending: /Queue: (\d+) pending|QUEUE-(\d+)/,
  card: /Card: ([\dA-Z]{6})\b|CARD-([\dA-Z]{6})\b/,
  refused: /Refused: ([\w-]{21})|REFUSED-(\w{21})/,
  crash: /Crash: (\/[\w/[\]+ :-]*),|CRASH-([\w-]+)/,
};

/** Leaves out the user's words, which may look like anything. */
function detailsIn(message: string) {
  const compact = /\bAPP-\S+ SHOP-\S+(?: [A-Z]+-\S+)*/.exec(message);
  const long = [...message.matchAll(/App: [\d.]+ \(/g)].at(-1);
  if (compact && !/Shop: /.test(message.slice(long?.index))) return compact[0];
  return long ? message.slice(long.index) : (/\b(?:APP|SHOP)-\S+(?: [A-Z]+-\S+)*/.exec(message)?.[0] ?? '');
}

function readOne(message: string) {
  const details = detailsIn(message);
  const fact = (name: keyof typeof FACTS) => FACTS[name].exec(details)?.slice(1).find(Boolean);
  const found =
    /Found: (\w+(?:, \w+)*)/.exec(details)?.[1]?.split(', ') ??
    Array.from(details.matchAll(/FOUND-([A-Z-]+)/g), ([, trouble]) => snakeCase(trouble));
  return {
    reference: SUBJECT.exec(message)?.[1],
    app: fact('app'),
    shop: fact('shop')?.toLowerCase(),
    till: fact('till')?.toLowerCase(),
    pending: Number(fact('pending') ?? 0),
    card: fact('card'),
    refused: fact('refused'),
    crash: fact('crash'),
    found: found.filter((word): word is Trouble => Object.hasOwn(TROUBLES, word)),
    /** Whether the device had run all its checks. 1.0.0 reports none. */
    checked: found.length > 0 && !found.includes('still_checking'),
  };
}
export type PastedMessage = ReturnType<typeof readOne>;

/** Of several messages, the last that names a shop. */
export function readMessage(pasted: string): PastedMessage {
  // Mail programs quote lines and wrap them anywhere, and chat apps add invisible marks.
  const flat = pasted
    .replace(/\p{Cf}/gu, '')
    .replace(/^[> \t]+/gm, '')
    .replace(/(?<=\w-)\r?\n/g, '')
    .replace(/\s+/g, ' ');
  const messages = flat
    .split(/(?=Stampfinch: [^()]{1,40}\(SF-)/)
    .map(readOne)
    .reverse();
  return messages.find(({ shop }) => shop) ?? messages.find(({ app }) => app) ?? readOne(flat);
}
