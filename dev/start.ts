/** `npm run dev`: starts Expo, and with no project in .env a local backend with the demo café too. */
import { parseArgs } from 'node:util';
import { load as loadDotEnv } from '@expo/env';
import { lanNetwork } from 'lan-network';
import { connect } from './accounts';
import { localAppSettings } from './app-settings';
import { type Backend, startBackend } from './backend';
import { loadDemo } from './demo/cafe';
import { functionCalls } from './demo/calls';
import { writeCardsPage } from './demo/cards-page';
import { DEMO_LOGINS } from './demo/logins';
import { runSchedule } from './demo/schedule';
import { publishesOnEveryInterface } from './docker';
import { FAKES_PORT_OFFSET } from './fakes/address';
import { forward, LOOPBACK, needFreePort } from './listen';
import { exitWith, PlainError } from './plain-error';
import { PORTS } from './ports';
import { onInterrupt, run } from './run';
import { findCli } from './supabase-cli';

const { values: flags } = parseArgs({
  strict: false,
  options: { port: { type: 'string', short: 'p', default: '8081' } },
});
const forExpo = process.argv.slice(2).filter((flag) => !['--phone', '--reset'].includes(flag));
const interrupted = new AbortController();

const runExpo = (args: string[]) =>
  run('expo', ['start', ...args], { show: true, signal: interrupted.signal });

/** Gives the address at which a phone reaches the stack. The database and the mail stay closed to it. */
async function openToPhones() {
  for (const offset of [0, FAKES_PORT_OFFSET])
    await forward('0.0.0.0', PORTS.phones + offset, PORTS.demo + offset);
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (await lanNetwork()).address;
  return `http://${host}:${PORTS.phones}`;
}

async function showDemo(address: Backend['address'], url: string) {
  const local = connect(address);
  const calls = functionCalls(address);
  const shop = await loadDemo(local, calls);
  const cardsPage = await writeCardsPage(local, shop.id);
  await runSchedule(local, calls);
  await local.pool.end();

  for (const [name, value] of Object.entries(localAppSettings(url, address.anonKey)))
    process.env[name] ||= value;
  process.env.STAMPFINCH_FAKES = '1';
  console.log(`
  App         http://localhost:${flags.port}
  Phone       ${flags.phone ? 'Scan the QR code below with Expo Go for SDK 57, from https://expo.dev/go' : 'npm run dev -- --phone'}
  Owner       ${DEMO_LOGINS.owner.email} / ${DEMO_LOGINS.owner.password}
  Staff       ${DEMO_LOGINS.staff.email} / ${DEMO_LOGINS.staff.password}
  Demo cards  ${cardsPage}
  Enrolment   ${url}/functions/v1/enrol/${shop.enrol_token}
  E-mails     ${address.mailUrl ?? address.logFile}
`);
  // Expo listens on every interface by default, and takes only one flag that says where.
  const placed = ['phone', 'host', 'lan', 'tunnel', 'offline'].some((name) => name in flags);
  await runExpo(placed ? forExpo : [...forExpo, '--localhost']);
}

async function runDemo() {
  const { inDocker } = await findCli();
  await needFreePort(Number(flags.port), 'choose another with `npm run dev -- --port <number>`');
  const url = flags.phone ? await openToPhones() : `http://${LOOPBACK}:${PORTS.demo}`;

  console.log('Starting a local Supabase stack. The first time, its downloads take some minutes…');
  const { address, stop } = await startBackend(
    { name: 'dev', port: PORTS.demo, reset: 'reset' in flags },
    url,
  );
  try {
    if (inDocker && !flags.phone && (await publishesOnEveryInterface())) {
      throw new PlainError(
        'Docker opens the demo to your whole network: choose "Localhost by default" under its Settings > Resources > Network, or allow this with `npm run dev -- --phone`.',
      );
    }
    await showDemo(address, url);
  } finally {
    await stop();
  }
}

process.env.NODE_ENV ??= 'development';
loadDotEnv(process.cwd(), { silent: true });
onInterrupt(() => interrupted.abort());

const ownProject = process.env.EXPO_PUBLIC_SUPABASE_URL || process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
(ownProject ? runExpo(forExpo) : runDemo()).then(
  () => process.exit(),
  (error: unknown) => (interrupted.signal.aborted ? process.exit() : exitWith(error)),
);
