import { readdirSync, readFileSync } from 'node:fs';

/** The releases whose stored data must still open. */
export const RELEASES = readdirSync('test/fixtures');

export const storedBy = (release, name) =>
  JSON.parse(readFileSync(`test/fixtures/${release}/${name}.json`, 'utf8'));
