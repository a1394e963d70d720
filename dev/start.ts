/** `npm run dev`: starts Expo, and with no project in .env a local backend with the demo café too. */
import { connect as dial, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { load as loadDotEnv } from '@expo/env';
import { lanNetwork } from 'lan-network';
import { run } from './run';
import { connect } from './accounts';
import { localAppSettings } from './app-settings';
import { startBackend } from './backend';
import { DEMO_LOGINS, loadDemo } from './demo';
import { FAKES_PORT_OFFSET } from './fakes/address';
import { PORTS } from './ports';

const STACK_PORT = PORTS.demo;
const PHONE_PORT = PORTS.phones;

/** The stack may listen on 127.0.0.1 alone, which a phone cannot reach. */
function openToPhones(offset: number) {
  createServer((phone) => pipeline(phone, dial(STACK_PORT + offset, '127.0.0.1'), phone, () => {})).listen(
    PHONE_PORT + offset,
  );
}

async function startDemo() {
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (await lanNetwork()).address;
  const url = `http://${host}:${PHONE_PORT}`;
  console.log('Starting a local Supabase stack…');
  const { address, stop } = await startBackend(
    { name: 'dev', port: STACK_PORT, reset: process.argv.includes('--reset') },
    url,
  );
  [0, FAKES_PORT_OFFSET].forEach(openToPhones);

  const local = connect(address);
  const { enrolment, cardsPage } = await loadDemo(local, url);

  // A local stack has no pg_cron to run the schedule.
  for (const { path, every_minutes } of await local.sql<{ path: string; every_minutes: number }>(
    'table private.schedule',
  )) {
    const request = {
      method: 'POST',
      headers: { Authorization: `Bearer ${address.keys.WORKER_SECRET}` },
      body: '{}',
    };
    const call = () => void fetch(`${address.url}/functions/v1/${path}`, request).catch(console.error);
    call();
    setInterval(call, every_minutes * 60_000);
  }

  for (const [name, value] of Object.entries(localAppSettings(url, address.anonKey)))
    process.env[name] ||= value;
  process.env.STAMPFINCH_FAKES = '1';
  console.log(`
  App         http://localhost:8081, or Expo's QR code below on a phone in the same network
  Owner       ${DEMO_LOGINS.owner.email} / ${DEMO_LOGINS.owner.password}
  Staff       ${DEMO_LOGINS.staff.email} / ${DEMO_LOGINS.staff.password}
  Demo cards  ${cardsPage}
  Enrolment   ${enrolment}
  E-mails     ${address.mailUrl ?? address.logFile}
`);
  return stop;
}

async function main() {
  process.env.NODE_ENV ??= 'development';
  loadDotEnv(process.cwd(), { silent: true });
  const ownProject = process.env.EXPO_PUBLIC_SUPABASE_URL || process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
  const stop = ownProject ? undefined : await startDemo();
  // Ctrl+C reaches Expo too. The stack is stopped once Expo has gone.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  try {
    await run('npx', ['expo', 'start', ...process.argv.slice(2).filter((flag) => flag !== '--reset')], {
      show: true,
    });
  } finally {
    await stop?.();
  }
  process.exit();
}

void main();
