/** Stand-ins for a customer's phone: its browser, and Apple Wallet. */
import { execFileSync } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { backend, sql } from './backend';
import { callsAbout } from './fakes';

export const AGENTS = {
  apple:
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.1 Mobile/15E148 Safari/604.1',
  google:
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/131.0.0.0 Mobile Safari/537.36',
  inApp:
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/22B83 Instagram 358.0.0.33.95 (iPhone16,1; iOS 18_1; en_GB; en; scale=3.00; 1179x2556)',
  desktop:
    'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.1 Safari/605.1.15',
};

export const posterUrl = ({ shop }) => `${backend.url}/functions/v1/enrol/${shop.enrol_token}`;

export const cardCount = async ({ shop }) =>
  (await sql('select from cards where business_id = $1', shop.id)).length;

export async function openPoster(url, agent, cookie = '') {
  const response = await fetch(url, { headers: { 'user-agent': AGENTS[agent], cookie } });
  const html = await response.text();
  const kept = response.headers.get('set-cookie')?.split(';')[0];
  const field = (name) => new RegExp(`name="${name}" value="([^"]+)"`).exec(html)[1];
  // Each phone is on a network of its own, which a hosted project's proxy would name.
  const address = `2001:db8:${randomBytes(2).toString('hex')}::1`;
  const tap = (headers = { cookie: kept, 'cf-connecting-ip': address }) =>
    fetch(url, {
      method: 'POST',
      headers,
      body: new URLSearchParams({ wallet: field('wallet'), visitor: field('visitor') }),
    });
  return { status: response.status, html, cookie: kept, tap };
}

/** Throws unless the manifest's hashes match and openssl accepts the signature. */
export async function verifiedPass(response) {
  if (response.headers.get('content-type') !== 'application/vnd.apple.pkpass') {
    throw new Error(`Not a pass: ${response.status} ${await response.text()}`);
  }
  const {
    signature,
    'manifest.json': manifest,
    ...files
  } = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const hashes = Object.entries(files).map(([name, bytes]) => [
    name,
    createHash('sha1').update(bytes).digest('hex'),
  ]);
  if (Buffer.from(manifest).toString() !== JSON.stringify(Object.fromEntries(hashes)))
    throw new Error('The manifest does not match.');

  const cwd = mkdtempSync(path.join(tmpdir(), 'pass-'));
  for (const [name, bytes] of Object.entries({ signature, manifest, root: backend.keys.APPLE_WWDR_CERT })) {
    writeFileSync(path.join(cwd, name), bytes);
  }
  execFileSync(
    'openssl',
    'smime -verify -binary -inform DER -in signature -content manifest -CAfile root -purpose any'.split(' '),
    { cwd, stdio: 'pipe' },
  );
  rmSync(cwd, { recursive: true });

  const json = JSON.parse(Buffer.from(files['pass.json']).toString());
  const fields = Object.fromEntries(
    Object.values(json.storeCard)
      .flat()
      .map(({ key, value }) => [key, value]),
  );
  return { ...json, fields, files, modified: response.headers.get('last-modified') };
}

/** Opens the page, taps, verifies the pass and registers for its updates. */
export async function addToAppleWallet(url) {
  const pass = await verifiedPass(await (await openPoster(url, 'apple')).tap());
  const [device, pushToken] = [16, 32].map((size) => randomBytes(size).toString('hex'));
  const { webServiceURL, passTypeIdentifier: type, serialNumber, authenticationToken } = pass;
  const authorization = `ApplePass ${authenticationToken}`;
  const registrations = `${webServiceURL}/v1/devices/${device}/registrations/${type}`;
  let tag;

  const wallet = {
    pass,
    pushToken,
    serial: pass.barcodes[0].message,
    registration: (method, headers = { authorization }) =>
      fetch(`${registrations}/${serialNumber}`, { method, headers, body: JSON.stringify({ pushToken }) }),
    download: (headers) =>
      fetch(`${webServiceURL}/v1/passes/${type}/${serialNumber}`, { headers: { authorization, ...headers } }),
    pushes: async () => (await callsAbout(pushToken)).filter(({ status }) => status === 200).length,
    /** What Wallet does on a push. Gives the new pass, or nothing when none has changed. */
    async refresh() {
      const changed = await fetch(registrations + (tag ? `?passesUpdatedSince=${tag}` : ''));
      if (changed.status === 204) return undefined;
      const { serialNumbers, lastUpdated } = await changed.json();
      tag = lastUpdated;
      const response = await wallet.download({ 'if-modified-since': wallet.pass.modified });
      if (response.status === 304 || !serialNumbers.includes(serialNumber)) return undefined;
      return (wallet.pass = await verifiedPass(response));
    },
  };
  const { status } = await wallet.registration('POST');
  if (status !== 201) throw new Error(`Registering answered ${status}`);
  return wallet;
}

export async function addToGoogleWallet(url) {
  const saved = await (await openPoster(url, 'google')).tap();
  const { object } = await saved.json();
  return { link: saved.url, serial: object.barcode.value, look: async () => (await fetch(saved.url)).json() };
}
