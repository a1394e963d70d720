import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { functionChanges } from '../../scripts/sql-functions';
import { RELEASES, storedBy } from '../helpers/releases';

test('no released migration is changed or removed, and none is slipped in among them', () => {
  const released = readFileSync('supabase/released.sha256', 'utf8').trim().split('\n');
  const present = readdirSync('supabase/migrations')
    .sort()
    .map((file) => `supabase/migrations/${file}`)
    .map((file) => `${createHash('sha256').update(readFileSync(file)).digest('hex')}  ${file}`);
  expect(present.slice(0, released.length)).toEqual(released);
  for (const release of RELEASES)
    expect(released.join()).toContain(storedBy(release, 'database').lastMigration);
});

describe('copying functions into a migration', () => {
  const make = (head, body = '1') => `function ${head} returns int\nlanguage sql as $$ select ${body}; $$;`;
  const grant = (name, role) => `grant execute on function ${name} to ${role};`;
  const migrated = [
    `create ${make('public.a()', '0')}`,
    `create ${make('public.b(x int)')}`,
    `create ${make('public.gone()')}`,
    grant('public.a,\n  public.b', 'anon'),
    `create or replace ${make('public.a()')}`,
    'drop function public.gone;',
  ].join('\n');
  const a = `-- A comment.\ncreate ${make('public.a()')}\n${grant('public.a', 'anon')}`;
  const changesFor = (...b) => functionChanges(migrated, [a, ...b].join('\n'));

  test('copies nothing that is the same', () => {
    expect(changesFor(`create ${make('public.b(x int)')}`, grant('public.b', 'anon'))).toEqual([]);
  });

  test('replaces a changed body, and moves a changed grant', () => {
    expect(changesFor(`create ${make('public.b(x int)', '2')}`, grant('public.b', 'authenticated'))).toEqual([
      `create or replace ${make('public.b(x int)', '2')}\nrevoke execute on function public.b from anon;\n${grant('public.b', 'authenticated')}`,
    ]);
  });

  test('drops a function whose arguments changed, and grants the new one', () => {
    expect(changesFor(`create ${make('public.b(y text)')}`, grant('public.b', 'anon'))).toEqual([
      'drop function public.b;',
      `create or replace ${make('public.b(y text)')}\n${grant('public.b', 'anon')}`,
    ]);
  });

  test('drops a function that is gone', () => {
    expect(changesFor()).toEqual(['drop function public.b;']);
  });
});

test('every migration that may meet running tills locks all tables first, unless it only defines functions', () => {
  const unlocked = readdirSync('supabase/migrations')
    .filter((file) => file > '20270108110500_upgrade_lock.sql')
    .filter(
      (file) =>
        !/^-- Written by|^set statement_timeout = 0;\nselect private.lock_all_tables/m.test(
          readFileSync(`supabase/migrations/${file}`, 'utf8'),
        ),
    );
  expect(unlocked).toEqual([]);
});
