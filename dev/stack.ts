/** Runs a local Supabase stack through the CLI on the PATH, from a copy of supabase/ under .local/. */
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parse, stringify } from 'smol-toml';
import { run } from './run';

export interface StackAddress {
  url: string;
  anonKey: string;
  serviceKey: string;
  databaseUrl: string;
  /** Sign-in codes land in a mail catcher or, where the stack has none, in its log. */
  mailUrl?: string;
  logFile?: string;
}

/** The CLI runs in Docker with ports from config.toml. Builds without Docker take a --port flag. */
export const runsInDocker = async () => !(await run('supabase', ['--help'])).includes('--port');

function writeConfig(file: string, name: string, port: number, confirmEmail: boolean) {
  const config = parse(readFileSync(file, 'utf8'));
  const section = (key: string) => config[key] as Record<string, object>;
  const patched = {
    ...config,
    project_id: `stampfinch-${name}`,
    api: { ...section('api'), port },
    db: { ...section('db'), port: port + 1, shadow_port: port - 1 },
    inbucket: { port: port + 3 },
    edge_runtime: { policy: 'per_worker', inspector_port: port + 4 },
    auth: {
      ...section('auth'),
      email: { ...section('auth').email, enable_confirmations: confirmEmail },
      rate_limit: { sign_in_sign_ups: 10_000, token_refresh: 10_000 },
    },
  };
  writeFileSync(file, stringify(patched));
}

/** The first start downloads their libraries. */
async function functionsAnswer(url: string) {
  for (let tries = 0; tries < 600; tries++) {
    if ((await fetch(`${url}/functions/v1/scan`, { method: 'OPTIONS' })).ok) return;
    await sleep(250);
  }
  throw new Error('The Edge Functions did not start.');
}

export interface StackOptions {
  name: string;
  port: number;
  /** Empties the database first. */
  reset?: boolean;
  confirmEmail?: boolean;
  secrets?: Record<string, string>;
  /** May change the stack's copy of supabase/ before it starts. */
  prepare?(copy: string): void;
}

export async function startStack({
  name,
  port,
  reset,
  confirmEmail = false,
  secrets = {},
  prepare,
}: StackOptions) {
  const workdir = path.resolve('.local', name);
  const copy = path.join(workdir, 'supabase');
  rmSync(copy, { recursive: true, force: true });
  cpSync('supabase', copy, { recursive: true });
  writeConfig(path.join(copy, 'config.toml'), name, port, confirmEmail);
  const lines = Object.entries(secrets).map(([key, value]) => `${key}=${JSON.stringify(value)}\n`);
  writeFileSync(path.join(copy, 'functions/.env'), lines.join(''));

  prepare?.(copy);

  const inDocker = await runsInDocker();
  const flags = ['--workdir', workdir, ...(inDocker ? [] : ['--port', String(port)])];
  const cli = (...args: string[]) => run('supabase', [...args, ...flags]);
  await (reset ? cli('stop', '--no-backup') : cli('stop'));
  const started = await (reset && !inDocker ? cli('db', 'reset') : cli('start'));
  if (inDocker) await cli('migration', 'up');

  const status = JSON.parse(await cli('status', '-o', 'json')) as Record<string, string | undefined>;
  const address: StackAddress = {
    url: status.API_URL!,
    anonKey: status.ANON_KEY!,
    serviceKey: status.SERVICE_ROLE_KEY!,
    databaseUrl: status.DB_URL!,
    mailUrl: status.MAILPIT_URL,
    logFile: /^Log.*: (.+)$/m.exec(started)?.[1],
  };
  await functionsAnswer(address.url);
  return { address, stop: () => cli('stop') };
}
