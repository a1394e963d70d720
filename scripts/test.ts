/** `npm test` runs every step. `npm test -- server browser` runs the steps that it names. */
import { cpSync, readdirSync } from 'node:fs';
import once from 'lodash/once';
import { exitWith } from '../dev/plain-error';
import { run } from '../dev/run';
import { startTestBackend } from './test-backend';
import { exportApp, prepareBrowser } from './web-build';

const env = {
  EXPO_NO_DOTENV: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  DENO_TLS_CA_STORE: 'system,mozilla',
  DENO_NO_UPDATE_CHECK: '1',
};
const npx = (command: string) => run('npx', command.split(' '), { env, show: true });

let stopBackend: (() => Promise<void>) | undefined;
const backend = once(async () => {
  const { address, stop } = await startTestBackend();
  stopBackend = stop;
  return address;
});

const functions = readdirSync('supabase/functions')
  .filter((name) => /^[a-z-]+$/.test(name))
  .map((name) => `supabase/functions/${name}/index.ts`);

const inBrowser = (files: string) =>
  backend()
    .then(prepareBrowser)
    .then(() => npx(`playwright test ${files}`));

const STEPS: Record<string, () => Promise<unknown>> = {
  lint: () => npx('eslint --max-warnings 0 .').then(() => npx('prettier --check --log-level warn .')),
  async types() {
    // This writes the route types, without which any route would pass.
    await npx('expo customize tsconfig.json');
    await npx('tsc');
    await npx(`deno check --quiet --config supabase/functions/deno.json ${functions.join(' ')}`);
  },
  unit: () => npx('jest --runInBand --selectProjects lib'),
  tools: () => npx('jest --runInBand --selectProjects tools'),
  // The query cache's timers would keep Jest alive for five minutes.
  screens: () => backend().then(() => npx('jest --runInBand --forceExit --selectProjects ios android')),
  async server() {
    await backend();
    await npx('tsx scripts/database-types.mts --check');
    // One at a time, since they share the pass queue.
    await npx('jest --runInBand --selectProjects server');
  },
  async release() {
    await exportApp(await backend(), ['--no-bytecode', '--source-maps', '--output-dir', '.local/release']);
    await npx('jest --runInBand --selectProjects release');
  },
  browser: () => inBrowser('test/browser'),
  acceptance: () => inBrowser('acceptance'),
  async screenshots() {
    process.env.SCREENSHOTS = '1';
    await inBrowser('screens.spec');
    for (const name of ['card-sheet-light', 'offline-dark', 'design-light', 'support-dark']) {
      cpSync(`.local/screens/${name}.png`, `docs/images/${name}.png`);
    }
  },
};

const chosen = process.argv.slice(2);
const lanes = chosen.length
  ? [chosen]
  : [
      // These take turns, since a stamp in one would wake the worker and empty another's pass queue.
      ['server', 'screens', 'browser'],
      ['lint', 'types', 'unit', 'tools', 'release'],
    ];

async function main() {
  // Whatever keeps a stack from starting is said once and at once, not by every step.
  if (!chosen.length) await backend();
  const report: string[] = [];
  await Promise.all(
    lanes.map(async (names) => {
      for (const name of names) {
        const began = Date.now();
        const step =
          STEPS[name] ??
          (() => Promise.reject(new Error(`The steps are: ${Object.keys(STEPS).join(', ')}.`)));
        const failure = await step().then(
          () => '',
          ({ message }: Error) => message,
        );
        if (failure) process.exitCode = 1;
        report.push(
          `${failure ? 'FAILED' : 'ok    '} ${name} (${Math.round((Date.now() - began) / 1000)} s) ${failure}`,
        );
      }
    }),
  );
  await stopBackend?.();
  console.log(`\n${report.join('\n')}`);
  process.exit();
}

main().catch(exitWith);
