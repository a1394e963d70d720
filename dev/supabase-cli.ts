import once from 'lodash/once';
import which from 'which';
import { needDocker } from './docker';
import { PlainError } from './plain-error';
import { run } from './run';

export const PINNED_CLI = 'supabase@3.5.0';
const OLDEST_MAJOR = 3;

/** At 140 MB it is fetched only where it is needed, and so is not a dependency. */
export const pinnedCli = (args: string[], env?: object) =>
  run('npx', ['--yes', '--prefer-offline', PINNED_CLI, ...args], { env });

const installedCli = (args: string[]) => run('supabase', args);

/** The Supabase CLI on the PATH, or else the pinned one, once it is known that it can start a stack. */
export const findCli = once(async () => {
  const installed = await which('supabase', { nothrow: true });
  if (installed) {
    const answer = await installedCli(['--version']);
    // The Docker-free stand-in has no version. It answers with its usage, which has a flag that the CLI lacks.
    if (answer.includes('--port')) return { call: installedCli, inDocker: false };
    const [version, major] = /(\d+)\.\d+\.\d+/.exec(answer) ?? [];
    if (Number(major) < OLDEST_MAJOR) {
      throw new PlainError(
        `Supabase CLI ${version} is too old: update ${installed} to version ${OLDEST_MAJOR}, or remove it and a current one is fetched for you.`,
      );
    }
  }
  await needDocker();
  return { call: installed ? installedCli : pinnedCli, inDocker: true };
});
