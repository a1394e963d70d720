import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { backend, newShop, sql } from '../helpers/backend';
import { injectFault } from '../helpers/fakes';
import { withFunction } from '../helpers/lone-function';
import {
  addToAppleWallet,
  addToGoogleWallet,
  AGENTS,
  openPoster,
  posterUrl,
  verifiedPass,
} from '../helpers/phone';
import { makePng, readPng, uploadPicture } from '../helpers/pictures';

const cardCount = async ({ shop }) => (await sql('select from cards where business_id = $1', shop.id)).length;
const redesign = (owner, changes) => owner.call('save_design', { changes, editor: null, edit: 1 });

describe('the page', () => {
  test("shows the shop's words as text, is small, and makes no card", async () => {
    const owner = await newShop({ name: '<script>"Tom" & Co', stamp_goal: 30 });
    const { html } = await openPoster(posterUrl(owner), 'apple');
    expect(html).toContain('&lt;script&gt;&quot;Tom&quot; &amp; Co');
    expect(html.match(/<button/g)).toHaveLength(1);
    expect(html).not.toMatch(/<script|(src|href)="(http|\/\/)/);
    expect(html.length).toBeLessThan(30_000);
    expect((await openPoster(posterUrl(owner), 'desktop')).html).toMatch(/Apple Wallet[^]*Google Wallet/);
    expect(await cardCount(owner)).toBe(0);
  });

  test('gives one browser one card, however often it taps or comes back', async () => {
    const owner = await newShop();
    const page = await openPoster(posterUrl(owner), 'apple');
    const later = await openPoster(posterUrl(owner), 'apple', page.cookie);
    const passes = await Promise.all(
      [page.tap(), page.tap({}), later.tap()].map(async (tap) => verifiedPass(await tap)),
    );
    expect(new Set(passes.map((pass) => pass.serialNumber)).size).toBe(1);
    await addToAppleWallet(posterUrl(owner));
    expect(await cardCount(owner)).toBe(2);
  });

  test('explains an unknown token', async () => {
    const page = await openPoster(posterUrl({ shop: { enrol_token: 'x'.repeat(21) } }), 'apple');
    expect(page).toMatchObject({ status: 404, html: expect.stringContaining('does not belong to a shop') });
  });

  test('explains a wallet that is not set up', async () => {
    const owner = await newShop();
    await withFunction('enrol', {}, async (url) => {
      const page = await openPoster(`${url}/${owner.shop.enrol_token}`, 'google');
      expect(page).toMatchObject({
        status: 503,
        html: expect.stringContaining('Google Wallet is not set up'),
      });
      expect((await (await openPoster(`${url}/${owner.shop.enrol_token}`, 'desktop')).tap()).status).toBe(
        503,
      );
    });
    expect(await cardCount(owner)).toBe(0);
  });

  test('refuses the 1,001st new card in an hour, and still serves a returning browser', async () => {
    const owner = await newShop();
    const first = await openPoster(posterUrl(owner), 'apple');
    await first.tap();
    await sql("select enrol_card($1, 'google', n::text) from generate_series(1, 999) n", owner.shop.id);
    expect((await (await openPoster(posterUrl(owner), 'apple')).tap()).status).toBe(429);
    expect((await first.tap()).status).toBe(200);
  });
});

test("on Supabase's shared domain a phone goes straight to its pass, and previews make no card", async () => {
  const owner = await newShop();
  const get = (url, headers, method = 'GET') =>
    new Promise((resolve) =>
      request(
        `${url}/${owner.shop.enrol_token}`,
        { method, headers: { host: 'shop.supabase.co', 'user-agent': AGENTS.apple, ...headers } },
        resolve,
      ).end(),
    );

  await withFunction('enrol', backend.keys, async (url) => {
    expect(await text(await get(url, { 'user-agent': AGENTS.desktop }))).toMatch(
      /^Open this link on an iPhone/,
    );
    await get(url, { 'user-agent': `${AGENTS.google} (compatible; Googlebot/2.1)` });
    await get(url, { 'sec-purpose': 'prefetch' });
    await get(url, {}, 'HEAD');
    expect(await cardCount(owner)).toBe(0);

    const { headers } = await get(url, {});
    expect((await get(url, { cookie: headers['set-cookie'][0].split(';')[0] })).headers.location).toBe(
      headers.location,
    );
    expect((await verifiedPass(await fetch(backend.url + headers.location))).fields.stamps).toBe('0 of 10');
  });

  await withFunction('enrol', { ...backend.keys, PUBLIC_URL: backend.url }, async (url) => {
    expect((await get(url, {})).headers.location).toBe(`${posterUrl(owner)}?page`);
  });
  expect(await cardCount(owner)).toBe(1);
});

describe('Apple', () => {
  test("the pass carries the shop's design, pictures and location", async () => {
    const owner = await newShop();
    const logo = await uploadPicture(owner, 'logo', makePng(660));
    await redesign(owner, {
      logo_url: logo.path,
      color_bg: '#102030',
      lat: 0,
      lng: 2.35,
      reward_text: 'A "large" ☕',
    });
    const { pass, serial } = await addToAppleWallet(posterUrl(owner));
    expect(pass).toMatchObject({
      formatVersion: 1,
      organizationName: 'Corner Café',
      backgroundColor: 'rgb(16, 32, 48)',
      barcodes: [{ message: pass.serialNumber, altText: serial.slice(-6) }],
      locations: [{ latitude: 0, longitude: 2.35 }],
      fields: { stamps: '0 of 10', waiting: '0', reward: 'A "large" ☕' },
    });
    expect(readPng(pass.files['strip@3x.png'])).toMatchObject({ width: 1125, height: 432 });
    const { data } = readPng(pass.files['logo@3x.png']);
    expect([data[3], data.readUInt32BE((75 * 150 + 75) * 4)]).toEqual([0, 0xe8590cff]);
  });

  test('the web service needs the secret, and unregistering keeps the stamps', async () => {
    const owner = await newShop();
    const wallet = await addToAppleWallet(posterUrl(owner));
    const wrong = { authorization: `ApplePass ${wallet.serial}` };
    const answers = [
      await wallet.registration('POST'),
      await wallet.registration('POST', wrong),
      await wallet.registration('DELETE', wrong),
      await wallet.download(wrong),
      await wallet.download({ 'if-modified-since': wallet.pass.modified }),
      await wallet.registration('DELETE'),
      await fetch(`${wallet.pass.webServiceURL}/v1/log`, { method: 'POST', body: '{"logs":["hello"]}' }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([200, 401, 401, 401, 304, 200, 200]);
    expect(await sql('select from device_registrations where serial = $1', wallet.serial)).toEqual([]);
    expect(await cardCount(owner)).toBe(1);
    expect(wallet.pass.locations).toBeUndefined();
  });
});

describe('Google', () => {
  test('the signed link saves an object and class that fit the published schema', async () => {
    const owner = await newShop();
    await redesign(owner, { lat: 48.85, lng: 2.35 });
    const wallet = await addToGoogleWallet(posterUrl(owner));
    const saved = await wallet.look();
    expect(wallet.link.length).toBeLessThan(1800);
    expect(saved).toMatchObject({
      class: { issuerName: 'Corner Café', merchantLocations: [{ latitude: 48.85, longitude: 2.35 }] },
      object: { state: 'ACTIVE', loyaltyPoints: { balance: { string: '0 of 10' } } },
    });
    expect(readPng(await (await fetch(saved.class.programLogo.sourceUri.uri)).arrayBuffer()).width).toBe(660);
  });

  test('a refused location does not stop enrolment', async () => {
    const owner = await newShop();
    await redesign(owner, { lat: 1, lng: 2 });
    await injectFault(`${owner.shop.id} merchantLocations`, { status: 400 });
    expect((await (await addToGoogleWallet(posterUrl(owner))).look()).class).not.toHaveProperty(
      'merchantLocations',
    );
  });

  test('the mock refuses what the schema does not have', async () => {
    const response = await fetch(`${backend.fakesUrl}/google-wallet/walletobjects/v1/loyaltyObject`, {
      method: 'POST',
      headers: { authorization: 'Bearer wallet_object.issuer' },
      body: JSON.stringify({ id: '1.a', classId: '1.b', state: 'ACTIVE', barcode: { text: 'x' } }),
    });
    expect(await response.text()).toMatch(/barcode must NOT have additional properties/);
  });
});

test.each([
  ['a large logo in a small file', 'logo', () => makePng(3000), 400, /660 × 660/],
  ['a stamp over 192 pixels', 'stamp', () => makePng(200), 400, /192 × 192/],
  ['a picture that is not square', 'logo', () => makePng(100, 50), 400, /square/],
  ['an SVG', 'logo', () => '<svg onload="alert(1)"/>', 415, /PNG/],
  ['half a PNG', 'logo', () => makePng(300).subarray(0, 200), 415, /PNG/],
  ['over 2 MB', 'logo', () => Buffer.alloc(2 * 1024 * 1024 + 1), 413, /2048 KB/],
])('the server refuses %s', async (_, kind, body, status, message) => {
  expect(await uploadPicture(await newShop(), kind, body())).toMatchObject({
    status,
    message: expect.stringMatching(message),
  });
});
