/** Code points, as Postgres counts them. */
export const lengthOf = (text: string) => [...text].length;

/** Half a surrogate pair can be neither stored nor put in a link. */
export const wellFormed = (text: string) => text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');

export const tidy = (text: string) =>
  wellFormed(text)
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\0-\x08\x0B-\x1F\x7F\u200B\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
