/** Lists come 30 rows at a time, each page starting after the last row of the one before. */
export const PAGE_SIZE = 30;

export interface PageRow {
  id: string;
  at: string;
}

export const after = (row: PageRow | null) => ({ before_at: row?.at, before_id: row?.id });
