import { spawn } from 'node:child_process';
import { backend } from './backend';

export const deno = (args, secrets) =>
  spawn(
    'node_modules/.bin/deno',
    ['run', '-A', '--no-check', '--config', 'supabase/functions/deno.json', ...args],
    {
      detached: true,
      env: {
        ...process.env,
        NO_COLOR: '1',
        DENO_NO_UPDATE_CHECK: '1',
        SUPABASE_URL: backend.url,
        SUPABASE_ANON_KEY: backend.anonKey,
        SUPABASE_SERVICE_ROLE_KEY: backend.serviceKey,
        ...secrets,
      },
    },
  );

/** Runs one real function beside the stack with other secrets, while `work` uses its address and its log. */
export async function withFunction(name, secrets, work) {
  const child = deno([`supabase/functions/${name}/index.ts`], {
    ...secrets,
    DENO_SERVE_ADDRESS: 'tcp:127.0.0.1:0',
  });
  let printed = '';
  const origin = await new Promise((resolve, reject) => {
    child.on('exit', () => reject(new Error(printed)));
    child.stderr.on('data', (chunk) => {
      const address = /Listening on (http:\S+?)\/\s/.exec((printed += chunk));
      if (address) resolve(address[1]);
    });
  });
  try {
    await work(`${origin}/${name}`, () => printed);
  } finally {
    process.kill(-child.pid);
  }
}
