import { escapeLiteral } from 'pg';
import { pool, sql } from './backend';

/** Copies a shop's rows. The result puts them back as a restore does, with none of our triggers running. */
export async function backUp({ shop }) {
  const tables = await sql(
    `select format('%I.%I', table_schema, table_name) as name,
       string_agg(quote_ident(column_name), ',') filter (where is_generated = 'NEVER') as columns
     from information_schema.columns join information_schema.tables using (table_schema, table_name)
     where table_schema in ('public', 'private') and table_type = 'BASE TABLE'
     group by table_schema, table_name having bool_or(column_name = 'business_id') or table_name = 'businesses'`,
  );
  const steps = ['set local session_replication_role = replica'];
  for (const { name, columns } of tables) {
    const ours = `${name} t where ${name === 'public.businesses' ? 'id' : 'business_id'} = '${shop.id}'`;
    const [{ rows }] = await sql(`select coalesce(json_agg(t), '[]')::text as rows from ${ours}`);
    steps.push(
      `delete from ${ours}`,
      `insert into ${name} (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::${name}, ${escapeLiteral(rows)})`,
    );
  }
  return () => pool.query(steps.join(';'));
}
