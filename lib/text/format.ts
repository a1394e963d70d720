import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { cardCode } from '@rules/codes';

type Moment = string | number;

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${Math.abs(count) === 1 ? '' : 's'}`;

export const day = (moment: Moment) => format(moment, 'd MMM yyyy');

export const dayAndTime = (moment: Moment) => format(moment, 'd MMM yyyy, HH:mm');

export function timeAgo(moment: Moment, now: number) {
  if (now - new Date(moment).getTime() < 1000) return 'just now';
  return `${formatDistanceStrict(moment, now, { roundingMethod: 'floor' })} ago`;
}

export const lastVisit = (moment: Moment | null, now: number) =>
  moment === null ? 'No visit yet' : `Last visit ${timeAgo(moment, now)}`;

export const customerName = (card: { display_name: string | null; serial: string }) =>
  card.display_name ?? cardCode(card.serial);

export function initial(name: string) {
  const [first = ''] = splitGraphemes(name);
  return first.toUpperCase();
}
