import { readdirSync, rmSync } from 'node:fs';
import { connect } from '../../dev/accounts';
import { startBackend } from '../../dev/backend';
import { PORTS } from '../../dev/ports';
import { DAY, newLogin } from './backend';

async function restore({ pool }, tables) {
  const connection = await pool.connect();
  // Triggers stay off, so that the rows land exactly as they were written.
  await connection.query('set session_replication_role = replica');
  for (const [name, rows] of Object.entries(tables)) {
    const stored = await connection.query(
      "select string_agg(quote_ident(attname), ',') as names from pg_attribute where attrelid = $1::regclass and attnum > 0 and attgenerated = '' and not attisdropped",
      [name],
    );
    const { names } = stored.rows[0];
    await connection.query(
      `insert into ${name} (${names}) select ${names} from json_populate_recordset(null::${name}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  connection.release(true);
}

/** The rows as if this account had written them yesterday, since offers and broadcasts age. */
function asOfYesterday(tables, userId) {
  const [{ owner_id, created_at }] = tables['public.businesses'];
  const days = Math.max(0, Math.floor((Date.now() - Date.parse(created_at)) / DAY) - 1);
  const later = (date) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
  return JSON.parse(
    JSON.stringify(tables)
      .replaceAll(owner_id, userId)
      .replace(/\d{4}-\d\d-\d\d(?=T)/g, later),
  );
}

/** A backend of its own that held a release's rows in that release's schema, and was then migrated. */
export async function upgradeFrom({ lastMigration, tables }, beforeUpgrade?) {
  const later = readdirSync('supabase/migrations').filter((file) => file > lastMigration);
  const prepare = (copy) => later.forEach((file) => rmSync(`${copy}/migrations/${file}`));
  const options = { name: 'stored-data', port: PORTS.storedData };
  const old = await startBackend({ ...options, reset: true, prepare });
  const before = connect(old.address);
  const owner = await before.signUp(newLogin());
  await restore(before, asOfYesterday(tables, owner.userId));
  await beforeUpgrade?.({ ...before, owner });
  await before.pool.end().then(old.stop);

  const { address, stop } = await startBackend(options);
  const after = connect(address);
  return { ...address, ...after, owner, stop: () => after.pool.end().then(stop) };
}
