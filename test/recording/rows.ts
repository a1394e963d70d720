import { readdirSync } from 'node:fs';
import { sql } from '../helpers/backend';
import { ourTables } from '../helpers/snapshot';

/** Every row that names one of these ids. */
export async function recordRows(...ids) {
  const tables = {};
  for (const name of await ourTables()) {
    const rows = await sql(`select to_json(t) as row from ${name} t where t::text ~ $1`, ids.join('|'));
    if (rows.length) tables[name] = rows.map(({ row }) => row);
  }
  return { lastMigration: readdirSync('supabase/migrations').at(-1), tables };
}
