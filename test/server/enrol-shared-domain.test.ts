/** Enrolment on Supabase's shared domain, which shows no page. */
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { backend, newShop } from '../helpers/backend';
import { injectFault } from '../helpers/fakes';
import { withFunction } from '../helpers/lone-function';
import { AGENTS, cardCount, posterUrl, verifiedPass } from '../helpers/phone';

const DESKTOP_ANDROID = AGENTS.google
  .replace('Linux; Android 10; K', 'X11; Linux x86_64')
  .replace('Mobile ', '');
const ANDROID_WEB_VIEW = AGENTS.google.replace('; K)', '; K; wv)');
const as = (agent) => ({ 'user-agent': agent });

/** `work` gets a function that opens one of the project's addresses, as an iPhone unless told otherwise. */
const onSharedDomain = (work, secrets = {}) =>
  withFunction('enrol', { ...backend.keys, ...secrets }, (root) =>
    work(async (url, more = {}, method = 'GET') => {
      const options = { method, headers: { host: 'shop.supabase.co', ...as(AGENTS.apple), ...more } };
      const answer = await new Promise((resolve) =>
        request(root + url.split('/enrol')[1], options, resolve).end(),
      );
      const { location, 'set-cookie': cookies } = answer.headers;
      return {
        status: answer.statusCode,
        location,
        cookie: cookies?.[0].split(';')[0],
        text: await text(answer),
      };
    }),
  );

test('a phone goes straight to its pass, and nothing that loads ahead of it makes a card', async () => {
  const owner = await newShop();
  const poster = posterUrl(owner);
  await onSharedDomain(async (open) => {
    await open(poster, as(`${AGENTS.google} (compatible; Googlebot/2.1)`));
    await open(`${poster}?wallet=apple`, as('WhatsApp/2.23.20.0'));
    await open(poster, {}, 'HEAD');
    for (const purpose of ['prefetch', 'prefetch;prerender'])
      expect((await open(poster, { 'sec-purpose': purpose })).status).toBe(503);
    expect(await cardCount(owner)).toBe(0);

    const { cookie, location } = await open(poster);
    expect((await verifiedPass(await fetch(backend.url + location))).fields.stamps).toBe('0 of 10');
    for (const agent of [AGENTS.apple, AGENTS.desktop.replace('Version/', 'CriOS/131 Version/')])
      expect((await open(poster, { cookie, ...as(agent) })).location).toBe(location);
  });
});

test('desktop mode, an in-app browser and a refusal each have a way on', async () => {
  const owner = await newShop();
  await onSharedDomain(async (open) => {
    for (const [agent, advice, wallet] of [
      [AGENTS.desktop, 'Request Mobile Website', 'apple'],
      [DESKTOP_ANDROID, 'Desktop site', 'google'],
      [AGENTS.inApp, 'in Safari', 'apple'],
      [ANDROID_WEB_VIEW, 'in Chrome', 'google'],
    ]) {
      const [before, address] = [await cardCount(owner), `${posterUrl(owner)}?wallet=${wallet}`];
      const { text } = await open(posterUrl(owner), as(agent));
      expect(text).toContain(advice);
      expect(text).toContain(address);
      expect(await cardCount(owner)).toBe(before);

      const pass = await fetch(backend.url + (await open(address, as(agent))).location);
      expect([pass.status, pass.headers.get('content-type').includes('pkpass')]).toEqual([
        200,
        wallet === 'apple',
      ]);
    }

    await injectFault(owner.shop.id, { status: 500 });
    const { location } = await open(posterUrl(owner), as(AGENTS.google));
    expect((await open(location)).text).toMatch(/^Google Wallet could not[^<]*Reload this page/);
  });
});

test('once there is a custom domain, an old poster leads to its page, and an old browser to its own card', async () => {
  const poster = posterUrl(await newShop());
  let before;
  await onSharedDomain(async (open) => (before = await open(poster)));
  await onSharedDomain(
    async (open) => {
      expect((await open(poster)).location).toBe(`${poster}?page`);
      expect((await open(`${poster}?page`)).text).toContain('<form');
      expect((await open(poster, { cookie: before.cookie })).location).toBe(before.location);
    },
    { PUBLIC_URL: backend.url },
  );
});
