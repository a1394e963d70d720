/** The demo café's customers, and when they came. It is the same three weeks every time. */
import { addMinutes, startOfToday, subDays } from 'date-fns';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import seedrandom from 'seedrandom';

export const DAYS_OPEN = 21;
export const GOAL = 10;

export interface DemoCustomer {
  name?: string;
  /** All that they have been given. */
  stamps: number;
  /** They have not come for at least this many days. */
  away?: number;
  /** The others take a reward on their next visit. */
  savesReward?: boolean;
}

export const DEMO_CUSTOMERS: DemoCustomer[] = [
  { name: 'Anna', stamps: 13 },
  { name: 'José', stamps: 9 },
  { name: 'Mei', stamps: 16, savesReward: true },
  { name: 'Tom (oat flat white)', stamps: 18 },
  { name: 'Priya', stamps: 15 },
  { name: 'Lukas', stamps: 10 },
  { name: 'Fatima', stamps: 8 },
  { name: 'Mrs Okafor', stamps: 7 },
  { name: 'Søren', stamps: 6, away: 6 },
  { name: 'Chloé', stamps: 4, away: 15 },
  { name: 'Dimitri', stamps: 3, away: 9 },
  ...[12, 7, 6, 5, 5, 4, 3, 3, 2, 2, 2, 1, 1, 1, 1, 1, 0].map((stamps) => ({ stamps })),
];

export const timeAgo = (days: number, hour: number) => addMinutes(subDays(startOfToday(), days), hour * 60);

/** At most one visit a day, oldest first, around the hour at which this customer likes to come. */
export function visitsOf({ stamps, away = 1, savesReward }: DemoCustomer, seed: number) {
  const random = seedrandom(`customer ${seed}`);
  const counts: number[] = [];
  for (let left = stamps; left > 0; left -= counts.at(-1)!) counts.push(left > 1 && random() < 0.15 ? 2 : 1);

  const days = sortBy(range(away, DAYS_OPEN), () => random())
    .slice(0, counts.length)
    .sort((a, b) => b - a);
  const usualHour = 7.5 + 8 * random() ** 2;

  let held = 0;
  return counts.map((count, i) => {
    const redeems = held >= GOAL && !savesReward;
    held += count - (redeems ? GOAL : 0);
    return { at: timeAgo(days[i]!, usualHour + 1.5 * random()), count, redeems };
  });
}
