/** Each local stack runs from its own copy of supabase/ under .local/, with its own ports and secrets. */
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import merge from 'lodash/merge';
import { parse, stringify } from 'smol-toml';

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

export const stackPorts = (port: number) => ({ api: port, db: port + 1, mail: port + 3 });

const NO_LIMIT = 10_000;

/** Gives the folder for the CLI's --workdir. */
export function writeStackFolder({ name, port, confirmEmail = false, secrets = {}, prepare }: StackOptions) {
  const workdir = path.resolve('.local', name);
  const copy = path.join(workdir, 'supabase');
  rmSync(copy, { recursive: true, force: true });
  // .temp holds the link to a hosted project, which no local stack should know of.
  cpSync('supabase', copy, { recursive: true, filter: (file) => path.basename(file) !== '.temp' });

  const { api, db, mail } = stackPorts(port);
  const config = merge(parse(readFileSync('supabase/config.toml', 'utf8')), {
    project_id: `stampfinch-${name}`,
    api: { port: api },
    db: { port: db },
    local_smtp: { port: mail },
    auth: {
      email: { enable_confirmations: confirmEmail },
      rate_limit: { sign_in_sign_ups: NO_LIMIT, token_refresh: NO_LIMIT, token_verifications: NO_LIMIT },
    },
  });
  writeFileSync(path.join(copy, 'config.toml'), stringify(config));

  const lines = Object.entries(secrets).map(([key, value]) => `${key}=${JSON.stringify(value)}\n`);
  writeFileSync(path.join(copy, 'functions/.env'), lines.join(''));

  prepare?.(copy);
  return workdir;
}
