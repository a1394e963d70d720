/** `npm run dev` on machines where it cannot go on. Their programs are scripts of this test's own. */
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { FAKES_PORT_OFFSET } from '../../dev/fakes/address';
import { listen } from '../../dev/listen';
import { PORTS } from '../../dev/ports';
import { PINNED_CLI } from '../../dev/supabase-cli';
import { newMachine } from '../helpers/machine';

const PORT = PORTS.tools;
const EXPO_PORT = PORT + 9;

/** Gives the one line that it stopped with, and the calls that the programs noted. */
async function stoppedBy(programs) {
  const { folder, bin, env } = newMachine('start-up', programs);
  const args = ['--import', 'tsx', path.resolve('dev/start.ts'), '--port', EXPO_PORT];
  const { code, stderr } = await promisify(execFile)(process.execPath, args, {
    cwd: folder,
    env: { ...env, PATH: bin, STAMPFINCH_PORT: PORT, TSX_TSCONFIG_PATH: path.resolve('tsconfig.json') },
  }).catch((failure) => failure);
  expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringMatching(/^.+\.\n$/) });
  return { said: stderr, calls: () => readFileSync(`${folder}/calls`, 'utf8') };
}

async function withServerOn(port, work) {
  const server = await listen(
    createServer((_, response) => response.end()),
    port,
  );
  await work().finally(() => server.close());
}

const current = 'echo 3.5.0';

test.each([
  ['neither Docker nor a CLI', {}, 'Docker is not running: start it, or install it'],
  ['Docker stopped', { supabase: current, docker: 'exit 1' }, 'Docker is not running'],
  [
    'no right to Docker',
    { supabase: current, docker: 'echo permission denied >&2; exit 1' },
    '"docker" group',
  ],
  ['an old CLI', { supabase: 'echo 2.58.5', docker: '' }, 'Supabase CLI 2.58.5 is too old: update'],
])('with %s, one sentence says what to do', async (_, programs, advice) =>
  expect((await stoppedBy(programs)).said).toContain(advice),
);

test.each([
  ["the database's", PORT + 1, 'STAMPFINCH_PORT'],
  ["the fakes'", PORT + FAKES_PORT_OFFSET, 'STAMPFINCH_PORT'],
  ["Expo's", EXPO_PORT, '-- --port'],
])('with %s port taken, one sentence says how to move it', (_, port, advice) =>
  withServerOn(port, async () => {
    const { said } = await stoppedBy({ supabase: current, docker: 'echo 127.0.0.2' });
    expect(said).toMatch(new RegExp(`^Port ${port} is taken: .*${advice}`));
  }),
);

test('with no CLI the pinned one is fetched, and a stack that Docker opens to the network is stopped', () =>
  withServerOn(PORT + 8, async () => {
    const { said, calls } = await stoppedBy({
      npx: `echo "$*" >> calls; echo '{"API_URL":"http://127.0.0.1:${PORT + 8}"}'`,
      docker: `echo "docker $*" >> calls
        case "$*" in
          'network inspect stampfinch'*) exit 1 ;;
          ps*) echo '0.0.0.0:${PORT}->8000/tcp' ;;
          *) echo 127.0.0.2 ;;
        esac`,
    });
    expect(said).toContain('Docker opens the demo to your whole network');
    expect(calls()).toMatch(
      new RegExp(`host_binding_ipv4=127.0.0.1 (\\S+)\n.*${PINNED_CLI} start .* --network-id \\1\n`),
    );
    expect(calls().trim().split('\n').at(-1)).toContain(`${PINNED_CLI} stop`);
  }));
