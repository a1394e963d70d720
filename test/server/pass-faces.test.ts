import { action, backend, eventually, newShop, scan, sql } from '../helpers/backend';
import { hurry, injectFault } from '../helpers/fakes';
import { addToAppleWallet, addToGoogleWallet, cardCount, posterUrl, verifiedPass } from '../helpers/phone';
import { makePng, readPng, uploadPicture } from '../helpers/pictures';

const redesign = (owner, changes) => owner.call('save_design', { changes, editor: null, edit: 1 });
const sizeOf = ({ width, height }) => `${width}×${height}`;
const coloursOf = ({ data }) => Array.from({ length: data.length / 4 }, (_, i) => data.readUInt32BE(i * 4));
const fetchImage = async ({ sourceUri }) => readPng(await (await fetch(sourceUri.uri)).arrayBuffer());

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
    const pictures = Object.entries(pass.files).filter(([name]) => name.endsWith('.png'));
    expect(Object.fromEntries(pictures.map(([name, png]) => [name, sizeOf(readPng(png))]))).toEqual({
      'icon.png': '38×38',
      'icon@2x.png': '76×76',
      'icon@3x.png': '114×114',
      'logo@2x.png': '100×100',
      'logo@3x.png': '150×150',
      'strip@2x.png': '750×288',
      'strip@3x.png': '1125×432',
    });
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
  });

  test("the front shows the reward, short labels, and pictures of Google's shapes", async () => {
    const owner = await newShop({ stamp_goal: 30 });
    const logo = await uploadPicture(owner, 'logo', makePng(64, 64, true));
    await redesign(owner, { logo_url: logo.path, color_bg: '#102030', reward_text: 'A bun' });
    const wallet = await addToGoogleWallet(posterUrl(owner));
    await scan(owner, [action('stamp', wallet, { count: 10 })]);
    const saved = await eventually(async () => {
      const saved = await wallet.look();
      expect(saved.object.loyaltyPoints).toEqual({ label: 'Stamps', balance: { string: '10/30' } });
      return saved;
    });
    expect(saved.object.secondaryLoyaltyPoints.label).toBe('Rewards');
    expect(JSON.stringify(saved.class.classTemplateInfo)).toContain("class.textModulesData['reward']");
    expect(saved.class.textModulesData).toContainEqual({ id: 'reward', header: 'Reward', body: 'A bun' });
    expect(sizeOf(await fetchImage(saved.object.heroImage))).toBe('1032×812');

    const round = await fetchImage(saved.class.programLogo);
    const cutOff = coloursOf(round).filter((_, i) => Math.hypot((i % 660) - 330, i / 660 - 330) > 330);
    expect([sizeOf(round), ...new Set(cutOff)]).toEqual(['660×660', 0x102030ff]);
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

test("a waiting reward fills much of both wallets' pictures, until it is redeemed", async () => {
  const owner = await newShop();
  await redesign(owner, { color_fg: '#FFEEDD' });
  const [apple, google] = [
    await addToAppleWallet(posterUrl(owner)),
    await addToGoogleWallet(posterUrl(owner)),
  ];
  const inked = (png) =>
    coloursOf(png).filter((colour) => colour === 0xffeeddff).length / (png.width * png.height);
  const inkAfter = async (kind, fields, waiting) => {
    await scan(owner, [action(kind, apple, fields), action(kind, google, fields)]);
    await eventually(async () =>
      expect((await google.look()).object.secondaryLoyaltyPoints.balance.string).toBe(waiting),
    );
    const strip = readPng((await apple.refresh()).files['strip@2x.png']);
    return [strip, await fetchImage((await google.look()).object.heroImage)].map(inked);
  };

  expect(Math.min(...(await inkAfter('stamp', { count: 10 }, '1')))).toBeGreaterThan(0.15);
  expect(await inkAfter('redeem', {}, '0')).toEqual([0, 0]);
});

test("a closed shop's passes show nothing of it, and point at no deleted picture", async () => {
  const owner = await newShop();
  await redesign(owner, { logo_url: (await uploadPicture(owner, 'logo', makePng(64))).path });
  const [apple, google] = [
    await addToAppleWallet(posterUrl(owner)),
    await addToGoogleWallet(posterUrl(owner)),
  ];
  const alive = (saved) =>
    Promise.all(
      JSON.stringify(saved)
        .match(/http[^"]+\.png/g)
        .map(async (url) => (await fetch(url)).ok),
    );
  const before = await google.look();

  await owner.call('delete_account');
  await eventually(async () => {
    await hurry(owner);
    expect(await alive(before)).toEqual([false, false]);
  });
  const after = await google.look();
  expect(await alive(after)).toEqual([true]);
  expect(after.object.state).toBe('INACTIVE');
  expect(JSON.stringify(after)).not.toContain('Corner');

  const voided = await verifiedPass(await apple.download());
  expect(Object.keys(voided.files)).toEqual(['icon.png', 'icon@2x.png', 'icon@3x.png', 'pass.json']);
});
