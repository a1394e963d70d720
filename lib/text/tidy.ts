/** Code points, as Postgres counts them. */
export const lengthOf = (text: string) => [...text].length;

/** Half a surrogate pair can be neither stored nor put in a link. */
export const wellFormed = (text: string) => text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');

// Joiners and direction marks have their use beside letters and emoji, but alone they show nothing.
// The last three are the braille blank, the object placeholder and the empty note head.
const INVISIBLE_ONLY = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\uFFFC\u{1D159}]+$/u;

export const tidy = (text: string) =>
  wellFormed(text)
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\0-\x08\x0B-\x1F\x7F\u200B\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(INVISIBLE_ONLY, '')
    .trim();
