/** What this till has done lately. */
import { z } from 'zod';
import type { TillMemory } from './memory';
import { type ScanAction, scanAction } from './protocol';
import { isoTime } from './server-clock';

export const ACTIVITY_LIMIT = 30;

export interface ActivityRow {
  action: ScanAction;
  /** In the server's time. */
  at: number;
  /** Not answered yet. */
  waiting: boolean;
  undone: boolean;
  /** On an undo: what it took back, while the till still knows. */
  undid?: ScanAction;
}

const detailOf = (action: ScanAction) =>
  'count' in action
    ? action.count
    : 'offer' in action
      ? action.offer
      : 'undoes' in action
        ? action.undoes
        : 0;

/** A row, since the whole list is written at every visit. */
export const toSentRow = (action: ScanAction) => [
  action.kind,
  action.client_id,
  action.serial,
  Date.parse(action.at),
  detailOf(action),
];

const sentRow = z
  .tuple([z.string(), z.string(), z.string(), z.int().max(1e14).min(-1e14), z.unknown()])
  .transform(([kind, client_id, serial, at, detail]): unknown => {
    // Each kind keeps the one that it has.
    return { kind, client_id, serial, at: isoTime(at), count: detail, offer: detail, undoes: detail };
  });

/** 1.0.0 stored whole actions. */
export const storedSentAction = sentRow.pipe(scanAction).or(scanAction);

/** Newest first. */
export function activityRows({ outbox, lastSync, clock }: TillMemory) {
  // Twice as many as are listed, so that an undo at the end of the list finds its action.
  const waiting = [...outbox.pending].slice(-2 * ACTIVITY_LIMIT).reverse();
  const actions = [...waiting.map(({ action }) => action), ...lastSync.recent];
  const row = (action: ScanAction, at: number, isWaiting: boolean): ActivityRow => ({
    action,
    at,
    waiting: isWaiting,
    undone: actions.some((other) => other.kind === 'undo' && other.undoes === action.client_id),
    undid: action.kind === 'undo' ? actions.find(({ client_id }) => client_id === action.undoes) : undefined,
  });
  return [
    ...waiting.slice(0, ACTIVITY_LIMIT).map((entry) => row(entry.action, clock.timeOf(entry), true)),
    ...lastSync.recent.map((action) => row(action, Date.parse(action.at), false)),
  ];
}
