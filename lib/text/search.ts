/** Finding cards by what staff type. `list_customers` in SQL finds the same ones. */
import { cardCode, cleanCode } from '@rules/codes';
import { fold } from './fold';

interface Named {
  serial: string;
  display_name: string | null;
}

/** `joined` has no spaces, so that "oneil" is in O’Neil and "annemarie" in Anne-Marie. */
function toWords(text: string) {
  const words = fold(text).split(' ').filter(Boolean);
  return { words, joined: words.join('') };
}
type Words = ReturnType<typeof toWords>;

const foldedNames = new WeakMap<Named, Words>();

function nameOf(card: Named) {
  if (!foldedNames.has(card)) foldedNames.set(card, toWords(card.display_name ?? ''));
  return foldedNames.get(card)!;
}

/** Each typed word needs a word of its own, so "anna a" does not start the words of Anna Berg. */
function startsWords(name: Words, longestFirst: string[]) {
  const tails = name.words.map((_, i) => name.words.slice(i).join(''));
  return longestFirst.every((word) => {
    const at = tails.findIndex((tail) => tail.startsWith(word));
    return at >= 0 && tails.splice(at, 1);
  });
}

/** Says how well a card fits `typed`, if at all. Every word must be in the name, in any order. */
export function matcherFor(typed: string) {
  const { words, joined } = toWords(typed);
  const longestFirst = words.sort((a, b) => b.length - a.length);
  const code = cleanCode(typed);

  return (card: Named) => {
    if (!joined) return 'partial';
    if (cardCode(card.serial) === code) return 'exact';
    const name = nameOf(card);
    if (!words.every((word) => name.joined.includes(word)))
      return code && cardCode(card.serial).startsWith(code) ? 'partial' : undefined;
    if (!startsWords(name, longestFirst)) return 'partial';
    return name.joined.length === joined.length ? 'exact' : 'wordStarts';
  };
}

/** The best `limit` matches. Among equals, the last of `cards` comes first. */
export function bestMatches<T extends Named>(cards: Iterable<T>, typed: string, limit: number) {
  const fitOf = matcherFor(typed);
  const found = { exact: [] as T[], wordStarts: [] as T[], partial: [] as T[] };
  for (const card of cards) {
    const fit = fitOf(card);
    if (fit) found[fit].push(card);
  }
  return found.partial.concat(found.wordStarts, found.exact).reverse().slice(0, limit);
}
