/** Every secret and address that the functions read. docs/deploying.md explains them. */
import { Refusal } from './http.ts';

const optional = (name: string) => Deno.env.get(name)?.trim() || undefined;
const address = (name: string, standard = '') => (optional(name) ?? standard).replace(/\/+$/, '');

/** A service's secrets. With any missing it refuses, and never falls back to a stand-in. */
function secrets<Key extends string>(service: string, names: Record<Key, string>) {
  const values = Object.entries<string>(names).map(([key, name]) => [key, optional(name)]);
  const present = values.every(([, value]) => value);
  return {
    get() {
      if (!present) throw new Refusal(503, 'not_set_up', `${service} is not set up yet.`);
      return Object.fromEntries(values) as Record<Key, string>;
    },
  };
}

export const projectUrl = address('SUPABASE_URL');
export const customUrl = address('PUBLIC_URL');
/** Where customers' phones and the wallets reach this project. */
export const publicUrl = customUrl || projectUrl;

export const workerSecret = optional('WORKER_SECRET');

/** An app below this version is told to update. */
export const minAppVersion = optional('MIN_APP_VERSION');

const serviceAccount = { email: 'GOOGLE_SERVICE_EMAIL', key: 'GOOGLE_SERVICE_KEY' };

export const wallets = {
  apple: secrets('Apple Wallet', {
    passType: 'APPLE_PASS_TYPE_ID',
    team: 'APPLE_TEAM_ID',
    cert: 'APPLE_PASS_CERT',
    key: 'APPLE_PASS_KEY',
    wwdr: 'APPLE_WWDR_CERT',
  }),
  google: secrets('Google Wallet', { issuer: 'GOOGLE_WALLET_ISSUER_ID', ...serviceAccount }),
};

export const stores = {
  apple: secrets('The App Store', {
    appId: 'STORE_APP_ID',
    issuer: 'APP_STORE_ISSUER_ID',
    keyId: 'APP_STORE_KEY_ID',
    key: 'APP_STORE_KEY',
  }),
  google: secrets('Google Play', { appId: 'STORE_APP_ID', ...serviceAccount }),
};

export const addresses = {
  apns: address('APNS_URL', 'https://api.push.apple.com'),
  appStore: address('APP_STORE_URL', 'https://api.storekit.apple.com'),
  appStoreSandbox: address('APP_STORE_SANDBOX_URL', 'https://api.storekit-sandbox.apple.com'),
  googleToken: address('GOOGLE_TOKEN_URL', 'https://oauth2.googleapis.com/token'),
  googleWallet: address('GOOGLE_WALLET_URL', 'https://walletobjects.googleapis.com'),
  googleSave: address('GOOGLE_SAVE_URL', 'https://pay.google.com/gp/v/save'),
  googlePlay: address('GOOGLE_PLAY_URL', 'https://androidpublisher.googleapis.com'),
};

/** How long a wallet or a store may take to answer. */
export const outsideTimeout = () => AbortSignal.timeout(8000);
