import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

const DAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const TIME = '\\d{1,2}(?:[:.]\\d{2})?(?: ?[ap]m)?';
const SPAN = new RegExp(`([a-z][a-z ,-]*?)?:? *(${TIME})-(${TIME})[ ,;]*`, 'g');

/** Opening times in minutes after midnight. `closes` is past 1440 for a span that runs into the next day. */
export interface Hours {
  timeZone: string;
  spans: { day: number; opens: number; closes: number }[];
}

function readDay(word: string) {
  const day = DAYS.findIndex((name) => word.length >= 2 && name.startsWith(word));
  if (day < 0) throw new Error(`"${word}" is not a day of the week.`);
  return day;
}

const readDays = (written: string) =>
  written
    .replace('daily', 'mon-sun')
    .split(/[ ,]+/)
    .filter(Boolean)
    .flatMap((range) => {
      const [first = 0, last = first] = range.split('-').map(readDay);
      return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, i) => (first + i) % 7);
    });

function readTime(written: string) {
  const [hour = 0, minute = 0] = (written.match(/\d+/g) ?? []).map(Number);
  const half = /[ap]m/.exec(written)?.[0];
  const minutes = (half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour) * 60 + minute;
  if (minute > 59 || minutes > minutesInDay || (half && hour > 12))
    throw new Error(`"${written}" is not a time of day.`);
  return minutes;
}

export function readSpans(written: string): Hours['spans'] {
  const text = written
    .toLowerCase()
    .replace(/\s*(?:[\u2010-\u2015-]|\bto\b)\s*/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  if (text.replace(SPAN, ''))
    throw new Error(`"${written}" should look like "Mon-Fri 09:00-18:00, Sat 10:00-14:00".`);
  let days = 'daily';
  return [...text.matchAll(SPAN)].flatMap(([, named, from = '', to = '']) => {
    // Times with no days of their own, as after a lunch break, belong to the days before.
    days = named ?? days;
    const [opens, closes] = [readTime(from), readTime(to)];
    const overnight = closes <= opens;
    if (overnight && /^[1-9](\D\d\d)?$/.test(to) && opens <= 12 * 60) {
      throw new Error(
        `"${from}-${to}" could end in the afternoon or the next morning. Use the 24-hour clock, as in 09:00-17:00.`,
      );
    }
    return readDays(days).map((day) => ({ day, opens, closes: overnight ? closes + minutesInDay : closes }));
  });
}

export function readTimeZone(written: string) {
  const timeZone = written.replaceAll(' ', '_');
  if (Number.isNaN(fromZonedTime('2030-01-01T00:00', timeZone).getTime())) {
    throw new Error(`"${written}" is not a time zone, such as Europe/Berlin.`);
  }
  return timeZone;
}

/** The stretch of open time that holds `now`, or else the next one. */
export function nextOpening({ spans, timeZone }: Hours, now: number) {
  const today = Math.floor(now / millisecondsInDay);
  // Dates are counted in UTC and only then placed in the zone, so that daylight saving cannot shift them.
  const placed = (midnight: number, minutes: number) =>
    fromZonedTime(
      new Date(midnight + minutes * millisecondsInMinute).toISOString().slice(0, 16),
      timeZone,
    ).getTime();

  return Array.from({ length: 12 }, (_, i) => (today + i - 2) * millisecondsInDay)
    .flatMap((midnight) =>
      spans
        .filter(({ day }) => day === new Date(midnight).getUTCDay())
        .map(({ opens, closes }) => ({ opens: placed(midnight, opens), closes: placed(midnight, closes) })),
    )
    .filter(({ closes }) => closes > now)
    .sort((a, b) => a.opens - b.opens)
    .reduce((first, next) =>
      next.opens > first.closes ? first : { ...first, closes: Math.max(first.closes, next.closes) },
    );
}

/** In the device's own time. */
export function describeHours(hours: Hours, now: number) {
  const { opens, closes } = nextOpening(hours, now);
  const when = (moment: number) =>
    `${['today', 'tomorrow'][differenceInCalendarDays(moment, now)] ?? format(moment, 'EEEE')} at ${format(moment, 'HH:mm')}`;
  if (opens > now) return { open: false, text: `Closed now. Opens ${when(opens)}, your time.` };
  const always = closes - now > 7 * millisecondsInDay;
  return {
    open: true,
    text: always ? 'Open now, day and night.' : `Open now. Closes ${when(closes)}, your time.`,
  };
}
