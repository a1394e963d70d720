/** `npm run migration -- <name>` copies the functions that changed in supabase/schemas into that migration. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { functionChanges } from './sql-functions';

const HEADER = `-- Written by \`npm run migration\` from supabase/schemas, which is where to read and edit these.

set check_function_bodies = off;`;

const filesIn = (folder: string) =>
  readdirSync(folder)
    .sort()
    .map((file) => `${folder}/${file}`);
const read = (file: string) => readFileSync(file, 'utf8');

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

const name = process.argv[2] ?? '';
if (!/^\w+$/.test(name)) stop('Name the migration with letters, digits and _: npm run migration -- <name>');

const migrations = filesIn('supabase/migrations');
const now = new Date().toISOString().replace(/\D/g, '').slice(0, 14);
const target =
  migrations.find((file) => new RegExp(`/\\d+_${name}\\.sql$`).test(file)) ??
  `supabase/migrations/${now}_${name}.sql`;

if (
  migrations.includes(target) &&
  (read('supabase/released.sha256').includes(target) || !read(target).startsWith(HEADER))
)
  stop(`${target} is released or was written by hand. Choose another name.`);

const earlier = migrations.filter((file) => file < target);
const changes = functionChanges(
  earlier.map(read).join('\n'),
  filesIn('supabase/schemas').map(read).join('\n'),
);
if (!changes.length) stop('No function has changed.');

writeFileSync(target, `${[HEADER, ...changes].join('\n\n')}\n`);
console.log(`Wrote ${target}`);
