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
  revision: 0,
  undo: null,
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

/** `clockGap` turns the action's device time into server time. */
export function predict(card: Card, action: ScanAction, goal: number, clockGap: number): Card {
  if (card.deleted) return card;
  if (action.kind === 'undo') {
    if (!card.undo) return card;
    const { client_id, ...before } = card.undo;
    return client_id === action.undoes ? { ...card, ...before, undo: null } : card;
  }

  const at = Date.parse(action.at) + clockGap;
  const { stamps, rewards_open, last_visit_at, last_stamp_at } = card;
  const visited = {
    ...card,
    last_visit_at: Math.max(last_visit_at ?? at, at),
    undo: { client_id: action.client_id, stamps, rewards_open, last_visit_at, last_stamp_at },
  };
  if (action.kind === 'redeem')
    return rewards_open > 0 ? { ...visited, rewards_open: rewards_open - 1 } : card;
  return {
    ...visited,
    ...addStamps(card, action.count, goal),
    last_stamp_at: Math.max(last_stamp_at ?? at, at),
  };
}
