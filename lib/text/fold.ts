import deburr from 'lodash/deburr';

/** Text as a search compares it: no case, no accents, single spaces. */
export const fold = (text: string) =>
  deburr(text.normalize('NFKD')).toLowerCase().replace(/’/g, "'").replace(/\s+/g, ' ').trim();
