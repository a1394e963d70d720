/** Writes the database's types from the test backend's schema. With --check, fails when the file differs. */
import { readFileSync, writeFileSync } from 'node:fs';
import { generateTypescript, introspect, sortGeneratorMetadata } from '@supabase/postgrest-typegen';
import pg from 'pg';

const FILE = 'supabase/functions/_shared/database-types.ts';
const { databaseUrl } = JSON.parse(readFileSync('.local/test/backend.json', 'utf8')) as {
  databaseUrl: string;
};
const pool = new pg.Pool({ connectionString: databaseUrl });
const schema = await introspect(pool, { includedSchemas: ['public'] });
await pool.end();

// A leading underscore marks a function of the local stack itself.
schema.functions = schema.functions.filter(({ name }) => !name.startsWith('_'));
const types = `// Written by \`npm run types\`.\n${await generateTypescript(sortGeneratorMetadata(schema))}`;

if (!process.argv.includes('--check')) writeFileSync(FILE, types);
else if (readFileSync(FILE, 'utf8') !== types)
  throw new Error(`${FILE} differs from the schema. Run npm run types.`);
