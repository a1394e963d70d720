import { sql } from './backend';

export const ourTables = async () =>
  (
    await sql(
      "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'private') order by 1",
    )
  ).map(({ name }) => name);

/** What a shop holds, less what the pass worker changes by itself. */
export async function snapshotOf({ shop }) {
  const [state] = await sql(
    `select
       (select to_jsonb(b) from businesses b where id = $1) business,
       (select to_jsonb(s) from subscriptions s where business_id = $1) subscription,
       (select to_jsonb(l) from private.ledgers l where business_id = $1) ledger,
       array(select to_jsonb(m) - 'user_id' - 'last_contact_at' - 'app_version' from members m where business_id = $1 order by id) members,
       array(select to_jsonb(c) from cards c where business_id = $1 order by id) cards,
       array(select to_jsonb(e) from stamp_events e where business_id = $1 order by 1) events,
       array(select to_jsonb(r) from device_registrations r join cards c on c.id = card_id where business_id = $1 order by 1) phones,
       array(select text from messages where business_id = $1 order by id) messages,
       array(select code from private.invites where business_id = $1 order by 1) invites,
       array(select name from storage.objects where name like $1 || '/%' and name not like '%/art-%' order by 1) pictures`,
    shop.id,
  );
  return state;
}
