/** Runs a local Supabase stack through the CLI. */
import { setTimeout as sleep } from 'node:timers/promises';
import { DOCKER_NETWORK, makeLoopbackNetwork } from './docker';
import { needFreePort } from './listen';
import { PlainError } from './plain-error';
import { type StackOptions, stackPorts, writeStackFolder } from './stack-folder';
import { findCli } from './supabase-cli';

export interface StackAddress {
  url: string;
  anonKey: string;
  serviceKey: string;
  databaseUrl: string;
  /** Sign-in codes land in a mail catcher or, where the stack has none, in its log. */
  mailUrl?: string;
  logFile?: string;
}

/** Every command that a stack gives the CLI. The stand-in takes its port from a flag, not from config.toml. */
export function stackCommands(workdir: string, { port, reset }: StackOptions, inDocker: boolean) {
  const place = inDocker ? ['--network-id', DOCKER_NETWORK] : ['--port', String(port)];
  const command = (words: string) => [...words.split(' '), '--workdir', workdir, ...place];
  return {
    clear: command(reset ? 'stop --no-backup' : 'stop'),
    // The stand-in keeps its database through any stop.
    start: command(reset && !inDocker ? 'db reset' : 'start'),
    migrate: command('migration up'),
    status: command('status -o json'),
    stop: command('stop'),
  };
}

/** The first start downloads their libraries. */
async function functionsAnswer(url: string) {
  let answer = '';
  for (let tries = 0; tries < 600; tries++) {
    const response = await fetch(`${url}/functions/v1/scan`, { method: 'OPTIONS' });
    if (response.ok) return;
    answer = `${response.status} ${await response.text()}`;
    await sleep(250);
  }
  throw new PlainError(`The Edge Functions did not start. Their last answer: ${answer}`);
}

export async function startStack(options: StackOptions) {
  const { call, inDocker } = await findCli();
  const commands = stackCommands(writeStackFolder(options), options, inDocker);
  const stop = () => call(commands.stop);

  // A run that was killed may have left this stack up.
  await call(commands.clear);
  for (const port of Object.values(stackPorts(options.port))) await needFreePort(port);
  if (inDocker) await makeLoopbackNetwork();

  try {
    const started = await call(commands.start);
    // The CLI's start migrates only a new database.
    if (inDocker) await call(commands.migrate);
    const status = JSON.parse(await call(commands.status)) as Record<string, string | undefined>;
    const address: StackAddress = {
      url: status.API_URL!,
      anonKey: status.PUBLISHABLE_KEY!,
      serviceKey: status.SECRET_KEY!,
      databaseUrl: status.DB_URL!,
      mailUrl: status.MAILPIT_URL,
      logFile: /^Log.*: (.+)$/m.exec(started)?.[1],
    };
    await functionsAnswer(address.url);
    return { address, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
