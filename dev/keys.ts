/** Throw-away keys for a local backend, made once under .local/. No real wallet or store accepts them. */
import { generateKeyPairSync, type KeyObject, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { makePassCertificate } from './pass-certificate';

const FILE = '.local/throw-away-keys.json';

const pem = ({ privateKey }: { privateKey: KeyObject }) =>
  String(privateKey.export({ type: 'pkcs8', format: 'pem' }));

async function makeKeys() {
  return {
    WORKER_SECRET: randomUUID(),
    ...(await makePassCertificate()),
    GOOGLE_WALLET_ISSUER_ID: '1000',
    GOOGLE_SERVICE_EMAIL: 'wallet@stampfinch.test',
    GOOGLE_SERVICE_KEY: pem(generateKeyPairSync('rsa', { modulusLength: 2048 })),
    STORE_APP_ID: 'com.stampfinch.app',
    APP_STORE_ISSUER_ID: randomUUID(),
    APP_STORE_KEY_ID: 'DEVKEY0000',
    APP_STORE_KEY: pem(generateKeyPairSync('ec', { namedCurve: 'P-256' })),
  };
}
export type Keys = Awaited<ReturnType<typeof makeKeys>>;

export async function throwAwayKeys() {
  if (!existsSync(FILE)) {
    mkdirSync('.local', { recursive: true });
    writeFileSync(FILE, JSON.stringify(await makeKeys()));
  }
  return JSON.parse(readFileSync(FILE, 'utf8')) as Keys;
}
