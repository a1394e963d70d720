/** Cards as the device stores them. Rows, not objects: Android gives the whole app 6 MB. */
import { z } from 'zod';
import { UNDO_WINDOW_MS } from './predict';
import type { Card } from './protocol';

/** With every record at this size, a full outbox still fits. It is far from Android's 2 MB row limit, too. */
const RECORD_BYTES = 440_000;

type Row = [
  serial: string,
  display_name: string | null,
  stamps: number,
  rewards_open: number,
  last_visit_at: number | null,
  last_stamp_at: number | null,
  deleted: boolean,
  revision: number,
  undo: Card['undo'],
  rare?: Pick<Card, 'replaced_by' | 'offers' | 'undone_at'>,
];

// Damage shows as broken JSON. A schema for each of 100,000 values would take ten times as long as reading them.
const isRow = (row: unknown) =>
  Array.isArray(row) && typeof row[0] === 'string' && [row[2], row[3], row[7]].every(Number.isInteger);
export const storedRows = z.custom<Row[]>((rows) => Array.isArray(rows) && rows.every(isRow));

function toRow({ replaced_by, offers, undone_at, ...c }: Card): Row {
  const row: Row = [
    c.serial,
    c.display_name,
    c.stamps,
    c.rewards_open,
    c.last_visit_at,
    c.last_stamp_at,
    c.deleted,
    c.revision,
    c.undo,
  ];
  if (replaced_by || offers.length || undone_at) row.push({ replaced_by, offers, undone_at });
  return row;
}

export const fromRow = (row: Row): Card => ({
  serial: row[0],
  display_name: row[1],
  stamps: row[2],
  rewards_open: row[3],
  last_visit_at: row[4],
  last_stamp_at: row[5],
  deleted: row[6],
  revision: row[7],
  undo: row[8],
  replaced_by: row[9]?.replaced_by ?? null,
  offers: row[9]?.offers ?? [],
  undone_at: row[9]?.undone_at ?? null,
});

const bytesOf = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)).length;

/** One record's rows. If it would be too large, the least recently changed cards go without offers and Undo. */
export function toRows(cards: Card[], now: number) {
  const oldestFirst = [...cards].sort((a, b) => a.revision - b.revision);
  const rows = oldestFirst.map((card) =>
    toRow(card.undo && now - (card.last_visit_at ?? 0) > UNDO_WINDOW_MS ? { ...card, undo: null } : card),
  );
  let excess = bytesOf(rows) - RECORD_BYTES;
  return rows.map((row, i) => {
    if (excess <= 0) return row;
    const bare = toRow({ ...oldestFirst[i]!, offers: [], undo: null, undone_at: null });
    excess -= bytesOf(row) - bytesOf(bare);
    return bare;
  });
}
