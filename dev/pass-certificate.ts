import { webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';

const RSA = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};
const UID = '0.9.2342.19200300.100.1.1';
const PASS_TYPE = 'pass.com.stampfinch.dev';
const TEAM = 'DEVTEAM000';

/** Apple Wallet's secrets, with a certificate that is shaped like Apple's but issued by a root of our own. */
export async function makePassCertificate(notAfter = new Date('2049-01-01')) {
  const newPair = () => webcrypto.subtle.generateKey(RSA, true, ['sign', 'verify']) as Promise<CryptoKeyPair>;
  const [rootKeys, passKeys] = await Promise.all([newPair(), newPair()]);
  const validity = { notBefore: new Date('2020-01-01'), notAfter, signingAlgorithm: RSA };

  const root = await x509.X509CertificateGenerator.createSelfSigned({
    ...validity,
    name: 'CN=Stampfinch development root',
    keys: rootKeys,
    extensions: [new x509.BasicConstraintsExtension(true, undefined, true)],
  });
  const pass = await x509.X509CertificateGenerator.create({
    ...validity,
    subject: `${UID}=${PASS_TYPE}, CN=Pass Type ID: ${PASS_TYPE}, OU=${TEAM}`,
    issuer: root.subject,
    publicKey: passKeys.publicKey,
    signingKey: rootKeys.privateKey,
    // So that a test can also serve HTTPS with it.
    extensions: [new x509.SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
  });

  return {
    APPLE_PASS_TYPE_ID: PASS_TYPE,
    APPLE_TEAM_ID: TEAM,
    APPLE_PASS_CERT: pass.toString('pem'),
    APPLE_PASS_KEY: x509.PemConverter.encode(
      await webcrypto.subtle.exportKey('pkcs8', passKeys.privateKey),
      'PRIVATE KEY',
    ),
    APPLE_WWDR_CERT: root.toString('pem'),
  };
}
