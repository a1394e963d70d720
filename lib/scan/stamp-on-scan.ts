import { isSameDay } from 'date-fns/isSameDay';
import { isNew } from '../till/predict';
import type { Till } from '../till/till';

export const SAME_VISIT_MS = 10 * 60_000;

/** Whether a scanned card leaves nothing to decide, so that "Stamp on scan" may stamp it with no tap. */
export function isOrdinaryVisit(till: Till, serial: string) {
  const [card, now, [last]] = [till.card(serial), till.now(), till.activity()];
  const servedLast = last?.action.serial === serial && isSameDay(last.at, now);
  const justServed = [card.last_visit_at, card.last_stamp_at, card.undone_at].some(
    (moment) => moment !== null && now - moment < SAME_VISIT_MS,
  );
  // A card that the till has not loaded may hold anything.
  const mayHaveMore = isNew(card) || card.rewards_open > 0 || card.offers.length > 0;
  return till.canStamp() && !mayHaveMore && !justServed && !servedLast;
}
