import { readdirSync, readFileSync } from 'node:fs';
import { DEMO_LOGINS } from '../../dev/demo/logins';

test.each(['ios', 'android', 'web'])(
  'the %s bundle holds the app, and nothing of development or the server',
  (platform) => {
    const folder = `.local/release/_expo/static/js/${platform}`;
    const read = (ending) =>
      readdirSync(folder)
        .filter((file) => file.endsWith(ending))
        .map((file) => readFileSync(`${folder}/${file}`, 'utf8'));
    const ours = read('.map')
      .flatMap((map) => JSON.parse(map).sources)
      .filter((source) => !source.includes('node_modules'));

    expect(ours).toEqual(expect.arrayContaining(['/lib/till/till.ts', '/lib/platform/store.ts']));
    expect(
      ours.filter((source) =>
        /^\/(dev|test|bench|scripts|supabase(?!\/functions\/_shared\/(rules\/|database-types)))\//.test(
          source,
        ),
      ),
    ).toEqual([]);
    expect(ours.some((source) => source.includes('.web.'))).toBe(platform === 'web');
    const code = read('.js').join();
    expect(
      [DEMO_LOGINS.owner.email, '/stores/counter', 'WORKER_SECRET', 'country_calling_codes'].filter((text) =>
        code.includes(text),
      ),
    ).toEqual([]);
  },
);
