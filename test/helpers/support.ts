import { execFile } from 'node:child_process';
import { localOnly } from '../../dev/local-only';

/** The text that a chat or mail link fills in. */
export const textOf = (url) => decodeURIComponent(/[?&](?:text|body)=(.*)$/.exec(url)?.[1] ?? '');

/** `npm run support < message`, against a local backend. */
export const runSupport = (message, { url, serviceKey }) =>
  new Promise((resolve) => {
    const env = { ...process.env, EXPO_PUBLIC_SUPABASE_URL: localOnly(url), SUPABASE_SECRET_KEY: serviceKey };
    execFile('npm', ['run', '--silent', 'support'], { env }, (error, printed, errors) =>
      resolve({ status: error?.code ?? 0, printed, errors }),
    ).stdin.end(message);
  });
