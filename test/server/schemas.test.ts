import { readdirSync, readFileSync } from 'node:fs';
import { Client } from 'pg';
import { PORTS } from '../../dev/ports';
import { startStack } from '../../dev/stack';

const OURS = `(select oid from pg_namespace where nspname in ('public', 'private'))`;
// A leading underscore marks a function of the local stack itself.
const FUNCTIONS = `pg_proc where pronamespace in ${OURS} and proname !~ '^_'`;
const TABLES = `pg_class where relnamespace in ${OURS} and relkind = 'r'`;
const TYPES = `pg_type where typnamespace in ${OURS} and typtype in ('e', 'd')`;
const sorted = (grants) => `array(select unnest(${grants})::text order by 1) grants`;

const CATALOGUE = {
  functions: `select pg_get_functiondef(oid), ${sorted('proacl')} from ${FUNCTIONS}`,
  tables: `select oid::regclass::text, relkind, relpersistence, relrowsecurity, reloptions, ${sorted('relacl')},
      case relkind when 'v' then pg_get_viewdef(oid) end as view
    from pg_class where relnamespace in ${OURS} and relkind <> 'i'`,
  columns: `select attrelid::regclass::text, row_number() over (partition by attrelid order by attnum), attname,
      format_type(atttypid, atttypmod), attnotnull, attgenerated, attcollation, pg_get_expr(adbin, adrelid), ${sorted('attacl')}
    from pg_attribute left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
    where attrelid in (select oid from ${TABLES}) and attnum > 0 and not attisdropped`,
  constraints: `select conname, pg_get_constraintdef(oid) from pg_constraint where connamespace in ${OURS}`,
  indexes: `select indexname, indexdef from pg_indexes where schemaname in ('public', 'private')`,
  triggers: `select pg_get_triggerdef(oid), tgenabled from pg_trigger where tgfoid in (select oid from ${FUNCTIONS})`,
  policies: `select policyname, p.* from pg_policies p where schemaname in ('public', 'private')`,
  types: `select oid::regtype::text, typbasetype,
      array(select enumlabel::text from pg_enum where enumtypid = pg_type.oid order by enumsortorder) from ${TYPES}`,
};

async function describeDatabase(connection) {
  const parts = {};
  for (const [part, query] of Object.entries(CATALOGUE))
    parts[part] = (await connection.query(`${query} order by 1, 2`)).rows;
  return parts;
}

async function rebuildFromSchemas(connection) {
  const drops = await connection.query(`
    select format('drop table if exists %s cascade;', oid::regclass) as drop from ${TABLES}
    union all select format('drop function if exists %s cascade;', oid::regproc) from ${FUNCTIONS}
    union all select format('drop type if exists %s cascade;', oid::regtype) from ${TYPES}`);
  await connection.query(`${drops.rows.map(({ drop }) => drop).join('')} drop schema private cascade`);
  for (const file of readdirSync('supabase/schemas').sort())
    await connection.query(readFileSync(`supabase/schemas/${file}`, 'utf8'));
}

test('supabase/schemas builds exactly the database that the migrations build', async () => {
  // A stack of its own, since other tests would wait on the dropped tables.
  const stack = await startStack({ name: 'stored-data', port: PORTS.storedData, reset: true });
  const connection = new Client(stack.address.databaseUrl);
  try {
    await connection.connect();
    await connection.query('begin');
    const migrated = await describeDatabase(connection);
    await rebuildFromSchemas(connection);
    const declared = await describeDatabase(connection);
    for (const part of Object.keys(CATALOGUE)) {
      expect(migrated[part].length).toBeGreaterThan(0);
      expect({ [part]: migrated[part] }).toEqual({ [part]: declared[part] });
    }
  } finally {
    await connection.end();
    await stack.stop();
  }
});
