import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** A folder with a copy of supabase/, and a `bin` of shell scripts that stand for a developer's programs. */
export function newMachine(name, programs) {
  const folder = path.resolve('.local/machines', name);
  const bin = path.join(folder, 'bin');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(bin, { recursive: true });
  for (const part of ['config.toml', 'functions', 'migrations', 'templates'])
    cpSync(`supabase/${part}`, `${folder}/supabase/${part}`, { recursive: true });
  for (const [program, script] of Object.entries(programs))
    writeFileSync(path.join(bin, program), `#!/bin/sh\n${script}\n`, { mode: 0o755 });

  // Nothing run here may find this machine's own Docker or Supabase login, or call home.
  const env = {
    DOCKER_HOST: `unix://${folder}/no-docker.sock`,
    SUPABASE_HOME: folder,
    SUPABASE_ACCESS_TOKEN: '',
    SUPABASE_PROJECT_ID: '',
    SUPABASE_NO_KEYRING: '1',
    SUPABASE_NO_UPDATE_NOTIFIER: '1',
    SUPABASE_TELEMETRY_DISABLED: '1',
    DO_NOT_TRACK: '1',
  };
  return { folder, bin, env };
}
