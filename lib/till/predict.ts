/** What the server will make of an action. SQL decides; tests hold the two equal. */
import type { Card, ScanAction } from './protocol';

const COOLDOWN_MS = 60_000;
export const UNDO_WINDOW_MS = 5 * 60_000;

export const newCard = (serial: string): Card => ({
  serial,
  display_name: null,
  stamps: 0,
  rewards_open: 0,
  last_visit_at: null,
  last_stamp_at: null,
  deleted: false,
  replaced_by: null,
  revision: 0,
  offers: [],
  undo: null,
  undone_at: null,
});

/** One of ours by its prefix, but not yet heard of from the server. */
export const isNew = (card: Card) => card.revision === 0;

export const inCooldown = (card: Card, now: number) =>
  card.last_stamp_at !== null && Math.abs(now - card.last_stamp_at) < COOLDOWN_MS;

export const canRedeem = (card: Card) => card.rewards_open > 0 && !isNew(card);

export function addStamps(card: Pick<Card, 'stamps' | 'rewards_open'>, count: number, goal: number) {
  const total = card.stamps + count;
  return { stamps: total % goal, rewards_open: card.rewards_open + Math.floor(total / goal) };
}

export function withoutLastAction(card: Card): Card {
  const { client_id, offer, ...before } = card.undo ?? {};
  return { ...card, ...before, offers: offer ? [offer, ...card.offers] : card.offers, undo: null };
}

/** `at` is the action's time by the server's clock. An action that would be refused leaves the card as it is. */
export function predict(card: Card, action: ScanAction, goal: number, at: number): Card {
  if (card.deleted) return card;
  const { stamps, rewards_open, last_visit_at, last_stamp_at, offers } = card;
  const undo = { client_id: action.client_id, stamps, rewards_open, last_visit_at, last_stamp_at };
  const visited = { ...card, last_visit_at: Math.max(last_visit_at ?? at, at), undo, undone_at: null };

  switch (action.kind) {
    case 'stamp':
      return {
        ...visited,
        ...addStamps(card, action.count, goal),
        last_stamp_at: Math.max(last_stamp_at ?? at, at),
      };
    case 'redeem':
      return rewards_open > 0 ? { ...visited, rewards_open: rewards_open - 1 } : card;
    case 'use_offer': {
      const offer = offers.find(({ id }) => id === action.offer);
      if (!offer) return card;
      return { ...visited, offers: offers.filter((other) => other !== offer), undo: { ...undo, offer } };
    }
    case 'undo':
      return card.undo?.client_id === action.undoes ? { ...withoutLastAction(card), undone_at: at } : card;
  }
}
