import { createServer } from 'node:http';
import sirv from 'sirv';
import which from 'which';
import { localAppSettings } from '../dev/app-settings';
import { PORTS } from '../dev/ports';
import { run } from '../dev/run';
import type { StackAddress } from '../dev/stack';

const WEB_PORT = PORTS.web;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;

const chromiumPath =
  process.env.CHROMIUM ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean) ??
  undefined;

export const launchOptions = {
  executablePath: chromiumPath,
  // No name resolves, so neither the browser itself nor a page can reach another machine.
  args: [
    '--disable-quic',
    '--disable-gpu',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

/** Ignores .env, so that no test build can point at a real project. */
export const exportApp = ({ url, anonKey }: StackAddress, args: string[], env = {}) =>
  run('npx', ['expo', 'export', ...args], {
    env: {
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...localAppSettings(url, anonKey),
      ...env,
    },
  });

/** Everything that a browser run needs: a Chromium, and the web build with the fake store. */
export async function prepareBrowser(address: StackAddress) {
  if (!chromiumPath) await run('npx', ['playwright', 'install', 'chromium']);
  await exportApp(address, ['--platform', 'web', '--output-dir', '.local/web'], { STAMPFINCH_FAKES: '1' });
}

export function serveWebBuild() {
  const server = createServer(sirv('.local/web', { single: true })).listen(WEB_PORT, '127.0.0.1');
  return () => void server.close();
}
