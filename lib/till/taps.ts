/** Turns what staff mean into outbox entries. Call these in the memory's turn. */
import { type RefusedItem, restsOn } from './attention';
import { type Answer, type Entry, isUnanswered, maySupply } from './entry';
import type { TillMemory } from './memory';
import { OUTBOX_LIMIT } from './outbox';
import type { Card, ScanAction } from './protocol';
import { refusal } from './refusals';

/** Within this time, another stamp on a card is the same sale as the one that met the paywall. */
const SAME_SALE_MS = 10 * 60_000;

/** A stored action, with its card before and after. */
export interface Tap {
  action: ScanAction;
  /** In the server's time. */
  at: number;
  before: Card;
  after: Card;
}

type Draft = Pick<Entry, 'action' | 'predicted' | 'bringsBack'> & Answer;

async function store(memory: TillMemory, drafts: Draft[], replacing: Entry[]): Promise<Tap> {
  if (memory.outbox.pending.size >= OUTBOX_LIMIT) throw refusal('outbox_full');
  const { action, reason } = drafts[0]!;
  const [before, mark] = [memory.card(action.serial), memory.clock.mark()];
  await memory.outbox.add(
    drafts.map((draft) => ({ ...draft, ...mark })),
    replacing,
  );
  if (reason || replacing.length) memory.sortRefusals();
  return { action, at: mark.time, before, after: memory.card(action.serial) };
}

function keptAtPaywall({ outbox, clock }: TillMemory, { kind, serial }: ScanAction) {
  if (kind !== 'stamp') return [];
  const entries = outbox.on(serial);
  // A stamp whose reward was handed over is a finished sale, and stays with its redeem.
  const wasRedeemed = (stamp: Entry) => entries.some((later) => restsOn(later, stamp));
  return entries
    .filter((entry) => entry.cause === 'paywall' && !outbox.undoOf(entry) && !wasRedeemed(entry))
    .filter((entry) => Math.abs(clock.now() - clock.timeOf(entry)) < SAME_SALE_MS)
    .slice(-1);
}

/** Notes when a reward or an offer is there only if actions that are still waiting count, and which those can be. */
function draftOf(memory: TillMemory, action: ScanAction): Draft {
  const { kind, serial } = action;
  const { undo, rewards_open } = memory.card(serial);
  if (kind === 'undo' && undo)
    return { action, bringsBack: undo.rewards_open > rewards_open ? 'reward' : undo.offer?.id };

  const isUnsure = (entry: Entry) => maySupply(entry, action) && isUnanswered(entry);
  const first = memory.outbox.on(serial).find(isUnsure);
  if (!first) return { action };
  const hasItAnyway = kind === 'redeem' && memory.card(serial, (entry) => !isUnsure(entry)).rewards_open > 0;
  return hasItAnyway
    ? { action }
    : { action, predicted: { from: first.order, goal: memory.lastSync.shop.stamp_goal } };
}

export const storeTap = (memory: TillMemory, action: ScanAction) =>
  store(memory, [draftOf(memory, action)], keptAtPaywall(memory, action));

/** The stamp is never sent. It waits among the refusals, to be given again. */
export const keepAtPaywall = (memory: TillMemory, action: ScanAction) =>
  store(
    memory,
    [{ action, reason: 'subscription_expired', cause: 'paywall' }],
    keptAtPaywall(memory, action),
  );

/** `actions` are the item's own, made anew. */
export function storeAgain(memory: TillMemory, { entries }: RefusedItem, actions: ScanAction[]) {
  const drafts = entries.map(({ predicted }, i) => ({
    action: actions[i]!,
    predicted: predicted && { ...predicted, from: memory.outbox.nextOrder },
  }));
  return store(memory, drafts, entries);
}
