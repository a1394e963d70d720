import seedrandom from 'seedrandom';
import { virtualTime } from '../helpers/virtual-time';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** The time and the dice that all parts share. While it is `stormy`, things go wrong. */
export function createWorld(seed, sabotage) {
  const random = seedrandom(String(seed));
  const between = (min, max) => min + Math.floor(random() * (max - min + 1));
  const seen = {};
  let ids = 0;
  return {
    sabotage,
    seen,
    violations: [],
    stormy: true,
    time: virtualTime(),
    dice: {
      random,
      between,
      chance: (odds) => random() < odds,
      pick: (list) => list[between(0, list.length - 1)],
    },
    count: (what) => (seen[what] = (seen[what] ?? 0) + 1),
    newId: () => String(++ids).padStart(21, '0'),
  };
}
