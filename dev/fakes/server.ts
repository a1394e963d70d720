import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import type { Keys } from '../keys';
import { createControl } from './control';
import { googleTokens } from './google-auth';
import { appStores } from './stores';
import { applePush, googleWallet } from './wallets';

/** Serves every outside service on one port, and gives the settings that point the functions at it. */
export function startFakes(keys: Keys, port: number, inDocker: boolean, publicUrl: string) {
  const control = createControl();
  const app = new Hono()
    .route('/control', control.routes)
    .use(async (c, next) => {
      await next();
      c.header('Access-Control-Allow-Origin', '*');
    })
    .use(control.watch)
    .route('/apns', applePush(keys))
    .route('/google-token', googleTokens(keys))
    .route('/google-wallet', googleWallet(keys))
    .route('/stores', appStores(keys));
  const server = serve({ fetch: app.fetch, port, hostname: inDocker ? '0.0.0.0' : '127.0.0.1' });

  const base = `http://${inDocker ? 'host.docker.internal' : '127.0.0.1'}:${port}`;
  const settings = {
    APNS_URL: `${base}/apns`,
    APP_STORE_URL: `${base}/stores/apple/production`,
    APP_STORE_SANDBOX_URL: `${base}/stores/apple/sandbox`,
    GOOGLE_TOKEN_URL: `${base}/google-token`,
    GOOGLE_WALLET_URL: `${base}/google-wallet`,
    GOOGLE_SAVE_URL: `${publicUrl}/google-wallet/save`,
    GOOGLE_PLAY_URL: `${base}/stores/google`,
  };
  return { settings, stop: () => server.close() };
}
