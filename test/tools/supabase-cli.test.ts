/** The real, pinned Supabase CLI, as far as it goes without Docker or a hosted project. */
import { appendFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'smol-toml';
import { PORTS } from '../../dev/ports';
import { stackCommands } from '../../dev/stack';
import { writeStackFolder } from '../../dev/stack-folder';
import { PINNED_CLI, pinnedCli } from '../../dev/supabase-cli';
import { newMachine } from '../helpers/machine';

const AT_DOCKER = 'The command got as far as Docker.';
const machine = newMachine('cli', { docker: `echo '${AT_DOCKER}' >&2; exit 1` });
const env = { ...machine.env, PATH: machine.bin + path.delimiter + process.env.PATH };
const answerTo = (args) => pinnedCli([...args, '--agent', 'no'], env).catch(({ message }) => message);

// Alone, since this call may download it.
beforeAll(async () => expect(`supabase@${await answerTo(['--version'])}`.trim()).toBe(PINNED_CLI), 600_000);

test('it accepts the config that we ship', async () =>
  expect(await answerTo(['start', '--workdir', machine.folder])).toContain(AT_DOCKER));

test('the config opens every function to its own check of the caller, and gives it the import map', () => {
  const names = readdirSync('supabase/functions').filter((name) => /^[a-z-]+$/.test(name));
  expect(parse(readFileSync('supabase/config.toml', 'utf8')).functions).toEqual(
    Object.fromEntries(
      names.map((name) => [name, { verify_jwt: false, import_map: './functions/deno.json' }]),
    ),
  );
});

describe('a local stack', () => {
  const options = { name: 'cli-check', port: PORTS.tools, reset: true };
  const commandsFor = (more = {}) => stackCommands(writeStackFolder({ ...options, ...more }), options, true);

  test('it accepts the config that we generate, and every command of our scripts', async () => {
    const { migrate, ...others } = commandsFor();
    const [migrated, ...answers] = await Promise.all([migrate, ...Object.values(others)].map(answerTo));
    expect(migrated).toContain(`Target: local stack (127.0.0.1:${PORTS.tools + 1})`);
    for (const answer of answers) expect(answer).toContain(AT_DOCKER);
  });

  test('a retired config key or a wrong flag would not get that far', async () => {
    const wrongFlag = await answerTo([...commandsFor().start, '--port', '1']);
    const prepare = (copy) => appendFileSync(`${copy}/config.toml`, '\n[inbucket]\nport = 1\n');
    const retiredKey = await answerTo(commandsFor({ prepare }).start);
    expect(wrongFlag).toContain('Unrecognized flag: --port');
    expect(retiredKey).toContain('no longer supported');
    expect(wrongFlag + retiredKey).not.toContain(AT_DOCKER);
  });
});

describe('docs/deploying.md', () => {
  const guide = readFileSync('docs/deploying.md', 'utf8');

  /** These would change a hosted project, so each is held against its help and never run. */
  async function faultsOf(line) {
    const [command] = /^supabase( [a-z]+)+/.exec(line);
    const flags = line.match(/--[\w-]+/g) ?? [];
    const help = await answerTo([...command.split(' ').slice(1), '--help']);
    if (!help.includes(`USAGE\n  ${command} [flags]`)) return [`${command} is no command`];
    const faults = flags
      .filter((flag) => !new RegExp(`^  ${flag}[ ,[]`, 'm').test(help))
      .map((flag) => `${command} has no ${flag}`);
    const staysLocal = /TARGET\n {2}Local/.test(help) && !flags.includes('--remote');
    return staysLocal ? [...faults, `${command} goes to the local stack`] : faults;
  }
  const faultsIn = async (lines) => (await Promise.all(lines.map(faultsOf))).flat();

  test('every command and flag exists, and goes to the hosted project', async () => {
    const lines = guide.match(/(?<=^|`|&& )supabase [a-z][^`&\n]*/gm);
    expect(lines.length).toBeGreaterThanOrEqual(5);
    expect(await faultsIn([...new Set(lines)])).toEqual([]);
    expect(guide).toContain(`npx ${PINNED_CLI}`);
  });

  test('a wrong one would be found', async () =>
    expect(await faultsIn(['supabase db push', 'supabase secrets set --env x', 'supabase db shove'])).toEqual(
      [
        'supabase db push goes to the local stack',
        'supabase secrets set has no --env',
        'supabase db shove is no command',
      ],
    ));
});
