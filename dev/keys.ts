/** Throw-away keys for a local backend, made once under .local/. No real wallet or store accepts them. */
import { generateKeyPairSync, type KeyObject, webcrypto } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import * as x509 from '@peculiar/x509';

const FILE = '.local/keys.json';
const RSA = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};
const PASS_TYPE = 'pass.com.stampfinch.dev';

const pem = ({ privateKey }: { privateKey: KeyObject }) =>
  String(privateKey.export({ type: 'pkcs8', format: 'pem' }));

async function makeKeys() {
  const newPair = () => webcrypto.subtle.generateKey(RSA, true, ['sign', 'verify']) as Promise<CryptoKeyPair>;
  const [rootKeys, passKeys] = await Promise.all([newPair(), newPair()]);
  const validity = {
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: RSA,
  };

  const root = await x509.X509CertificateGenerator.createSelfSigned({
    ...validity,
    name: 'CN=Stampfinch development root',
    keys: rootKeys,
    extensions: [new x509.BasicConstraintsExtension(true, undefined, true)],
  });
  const pass = await x509.X509CertificateGenerator.create({
    ...validity,
    subject: `CN=Pass Type ID: ${PASS_TYPE}`,
    issuer: root.subject,
    publicKey: passKeys.publicKey,
    signingKey: rootKeys.privateKey,
    // So that a test can also serve HTTPS with it.
    extensions: [new x509.SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
  });

  return {
    WORKER_SECRET: webcrypto.randomUUID(),
    APPLE_PASS_TYPE_ID: PASS_TYPE,
    APPLE_TEAM_ID: 'DEVTEAM000',
    APPLE_PASS_CERT: pass.toString('pem'),
    APPLE_PASS_KEY: x509.PemConverter.encode(
      await webcrypto.subtle.exportKey('pkcs8', passKeys.privateKey),
      'PRIVATE KEY',
    ),
    APPLE_WWDR_CERT: root.toString('pem'),
    GOOGLE_WALLET_ISSUER_ID: '1000',
    GOOGLE_SERVICE_EMAIL: 'wallet@stampfinch.test',
    GOOGLE_SERVICE_KEY: pem(generateKeyPairSync('rsa', { modulusLength: 2048 })),
    STORE_APP_ID: 'com.stampfinch.app',
    APP_STORE_ISSUER_ID: webcrypto.randomUUID(),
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
