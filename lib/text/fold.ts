/**
 * Text as a search compares it. `private.fold` in SQL does the same, and a property test holds them equal.
 * Both list their characters, since JavaScript and a database's locale differ on what a letter is.
 */

/** Accents, Hebrew and Arabic vowel points, and what is invisible. */
const IGNORED =
  /[\u0300-\u036F\u0591-\u05BD\u05BF-\u05C7\u064B-\u065F\u0670\uFE00-\uFE0F\u00AD\u0640\u200B-\u200F\uFEFF]/g;

/** Spaces and punctuation. */
const BETWEEN_WORDS =
  /[\0-/:-@[-`{-\u00BF\u02B9-\u02BF\u05BE\u05F3\u05F4\u060C\u2000-\u206F\u2212\u3001\u3002\u3008-\u3011\u30FB]+/g;

/** Letters that have no accent to drop, as they are typed on a keyboard that lacks them. */
// prettier-ignore
const PLAIN: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i',
  ŋ: 'n', ŧ: 't', ə: 'e', ɛ: 'e', ɔ: 'o', ɓ: 'b', ɗ: 'd', ƙ: 'k', ς: 'σ',
};

/** Lower-case words with no accents, and one space between them. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(IGNORED, '')
    .toLowerCase()
    .replace(/[ß-ς]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(BETWEEN_WORDS, ' ')
    .replace(/^ | $/g, '');
