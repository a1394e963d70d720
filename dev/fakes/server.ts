import { createAdaptorServer } from '@hono/node-server';
import { Hono } from 'hono';
import type { Keys } from '../keys';
import { listen } from '../listen';
import { createControl } from './control';
import { googleTokens } from './google-auth';
import { appStores } from './stores';
import { applePush, googleWallet } from './wallets';

/** Serves every outside service on one port. */
export function startFakes(keys: Keys, port: number) {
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
  return listen(createAdaptorServer(app), port);
}

/** The secrets that point the functions at the fakes. Only the save link is opened by a customer's browser. */
export const fakeAddresses = (base: string, publicUrl: string) => ({
  APNS_URL: `${base}/apns`,
  APP_STORE_URL: `${base}/stores/apple/production`,
  APP_STORE_SANDBOX_URL: `${base}/stores/apple/sandbox`,
  GOOGLE_TOKEN_URL: `${base}/google-token`,
  GOOGLE_WALLET_URL: `${base}/google-wallet`,
  GOOGLE_SAVE_URL: `${publicUrl}/google-wallet/save`,
  GOOGLE_PLAY_URL: `${base}/stores/google`,
});
