/** A phone refuses a badly signed pass without a word, so the certificate is checked here first. */
import { decodeBase64 } from 'hono/utils/encode';
import { importPKCS8 } from 'jose';
import { Certificate } from 'pkijs';
import { Refusal } from '../http.ts';
import { remember } from '../remember.ts';
import { wallets } from '../settings.ts';

const DAY_MS = 86_400_000;
const WARNING_DAYS = 30;
/** Where Apple puts them in the certificate's subject: its UID and its OU. */
const SUBJECT = { passType: '0.9.2342.19200300.100.1.1', team: '2.5.4.11' };

/** The fault names only what every pass carries anyway, so whoever tries the poster may read it. */
function refuse(fault: string): never {
  console.error(fault);
  throw new Refusal(503, 'not_set_up', `Apple Wallet cards cannot be made at the moment. ${fault}`);
}

function readCertificate(secret: string, pem: string) {
  try {
    return Certificate.fromBER(decodeBase64(/CERTIFICATE-----([^-]+)/.exec(pem)?.[1] ?? ''));
  } catch {
    refuse(`${secret} is not a PEM certificate.`);
  }
}

function checkEnd(secret: string, { notAfter: { value: end } }: Certificate) {
  const day = end.toISOString().slice(0, 10);
  const daysLeft = (end.getTime() - Date.now()) / DAY_MS;
  if (daysLeft < 0) refuse(`${secret} expired on ${day}.`);
  if (daysLeft < WARNING_DAYS) console.warn(`${secret} expires on ${day}. Renew it: see docs/deploying.md.`);
}

async function isKeyOf(certificate: Certificate, key: CryptoKey) {
  const sample = new Uint8Array(1);
  const signature = await crypto.subtle.sign(key.algorithm, key, sample);
  return crypto.subtle.verify(key.algorithm, await certificate.getPublicKey(), signature, sample);
}

async function readSigner() {
  const secrets = wallets.apple.get();
  const own = readCertificate('APPLE_PASS_CERT', secrets.cert);
  const issuer = readCertificate('APPLE_WWDR_CERT', secrets.wwdr);
  const key = await importPKCS8(secrets.key, 'RS256').catch(() =>
    refuse('APPLE_PASS_KEY is not an unencrypted PKCS#8 RSA key.'),
  );
  const [passType, team] = [SUBJECT.passType, SUBJECT.team].map(
    (field) => own.subject.typesAndValues.find(({ type }) => type === field)?.value.valueBlock.value ?? '',
  );

  if (passType !== secrets.passType)
    refuse(`APPLE_PASS_CERT is for the pass type "${passType}", which is not APPLE_PASS_TYPE_ID.`);
  if (team !== secrets.team) refuse(`APPLE_PASS_CERT is for the team "${team}", which is not APPLE_TEAM_ID.`);
  if (!(await isKeyOf(own, key))) refuse('APPLE_PASS_KEY is not the key of APPLE_PASS_CERT.');
  if (!own.issuer.isEqual(issuer.subject)) refuse('APPLE_WWDR_CERT is not the issuer of APPLE_PASS_CERT.');
  checkEnd('APPLE_PASS_CERT', own);
  checkEnd('APPLE_WWDR_CERT', issuer);
  return { own, issuer, key };
}
// Read again each minute, since an instance can outlive its certificate.
const signers = remember<Awaited<ReturnType<typeof readSigner>>>({ maxSize: 1, maxAge: 60_000 });

/** What signs a pass. Refuses, and names the fault, where no phone would take the result. */
export const passSigner = () => signers('pass', readSigner);
