import { newShop, sql } from '../helpers/backend';
import { injectFault } from '../helpers/fakes';
import { withFunction } from '../helpers/lone-function';
import { addToAppleWallet, cardCount, openPoster, posterUrl, verifiedPass } from '../helpers/phone';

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

  test('shows a new customer an empty card, and a returning one their own until it is removed', async () => {
    const owner = await newShop();
    const filled = ({ html }) => html.split('href="#strip-on"').length - 1;
    const page = await openPoster(posterUrl(owner), 'apple');
    expect(filled(page)).toBe(0);
    expect(page.html).toContain('New phone?');

    const { serialNumber } = await verifiedPass(await page.tap());
    await sql('update cards set stamps = 3, rewards_open = 1 where serial = $1', serialNumber);
    for (const agent of ['apple', 'desktop']) {
      const own = await openPoster(posterUrl(owner), agent, page.cookie);
      expect(filled(own)).toBe(3);
      expect(own.html).toContain(
        `Your card ${serialNumber.slice(-6)} has 3 of 10 stamps, and a reward waiting.`,
      );
    }
    expect(filled(await openPoster(posterUrl(owner), 'apple'))).toBe(0);
    expect(filled(await openPoster(posterUrl(await newShop()), 'apple', page.cookie))).toBe(0);

    await sql('update cards set deleted = true where serial = $1', serialNumber);
    const after = await openPoster(posterUrl(owner), 'apple', page.cookie);
    expect(filled(after)).toBe(0);
    expect((await verifiedPass(await after.tap())).serialNumber).not.toBe(serialNumber);
  });

  test.each([
    [500, 502, 'not in your wallet yet', null],
    [429, 503, 'Google Wallet is busy', '1'],
  ])(
    'offers to try again when Google answers %i, which makes no second card',
    async (status, ours, words, wait) => {
      const owner = await newShop();
      const holders = () =>
        sql('select private.wallet_holding(serial) wallet from cards where business_id = $1', owner.shop.id);
      const lift = await injectFault(owner.shop.id, { status });
      const refused = await (await openPoster(posterUrl(owner), 'google')).tap();
      expect([refused.status, refused.headers.get('retry-after')]).toEqual([ours, wait]);
      expect(await refused.text()).toMatch(new RegExp(`${words}[^]*href="">Try again`));
      expect(await holders()).toEqual([{ wallet: null }]);

      await lift();
      expect((await (await fetch(refused.url)).json()).object.state).toBe('ACTIVE');
      expect(await holders()).toEqual([{ wallet: 'google' }]);
    },
  );
});

describe('the limits', () => {
  const tapFrom = async (owner, headers) => (await openPoster(posterUrl(owner), 'apple')).tap(headers);
  const from = (address) => ({ 'cf-connecting-ip': address });
  const setUsed = ({ shop }, name, used) =>
    sql(
      'update private.allowances set used = $3 where business_id = $1 and name like $2',
      shop.id,
      name,
      used,
    );

  test('one network gets 150 cards an hour, and neither other customers nor its own returning ones wait', async () => {
    const owner = await newShop();
    const first = await openPoster(posterUrl(owner), 'apple');
    await first.tap(from('203.0.113.7'));
    await setUsed(owner, 'cards an hour from %', 148);

    const taps = await Promise.all([1, 2, 3, 4].map(() => tapFrom(owner, from('203.0.113.7'))));
    expect(taps.map(({ status }) => status).sort()).toEqual([200, 200, 429, 429]);
    expect(await taps.find(({ ok }) => !ok).text()).toMatch(/mobile data[^]*Try again/);
    expect((await first.tap(from('203.0.113.7'))).status).toBe(200);
    expect((await tapFrom(owner, from('203.0.113.8'))).status).toBe(200);

    const kept = await sql('select name, used from private.allowances where business_id = $1', owner.shop.id);
    expect(kept).toContainEqual({ name: 'cards an hour', used: 4 });
    expect(JSON.stringify(kept)).not.toContain('203.0');

    await sql(
      "update private.allowances set ends_at = ends_at - interval '1 hour' where business_id = $1",
      owner.shop.id,
    );
    await setUsed(owner, 'cards a day from %', 599);
    expect((await tapFrom(owner, from('203.0.113.7'))).status).toBe(200);
    expect((await tapFrom(owner, from('203.0.113.7'))).status).toBe(429);
  });

  test.each([
    ['an IPv6 network', from('2001:db8::1'), from('2001:0DB8:0:ff:1:2:3:4'), from('2001:db8:1::1')],
    [
      'a caller who writes X-Forwarded-For',
      { ...from('192.0.2.1'), 'x-forwarded-for': '192.0.2.8' },
      { ...from('192.0.2.1'), 'x-forwarded-for': '192.0.2.9' },
      { ...from('192.0.2.2'), 'x-forwarded-for': '192.0.2.8' },
    ],
    [
      'what another proxy saw',
      { 'x-forwarded-for': '192.0.2.8, 192.0.2.1' },
      { 'x-forwarded-for': '192.0.2.9,192.0.2.1' },
      { 'x-forwarded-for': '192.0.2.8, ::::::::::::' },
    ],
  ])('%s is one source', async (_, first, same, other) => {
    const owner = await newShop();
    await tapFrom(owner, first);
    await setUsed(owner, 'cards an hour from %', 150);
    expect((await tapFrom(owner, same)).status).toBe(429);
    expect((await tapFrom(owner, other)).status).toBe(200);
  });

  test("refuses a shop's 1,001st new card in an hour, and still serves a returning browser", async () => {
    const owner = await newShop();
    const first = await openPoster(posterUrl(owner), 'apple');
    await first.tap();
    await setUsed(owner, 'cards an hour', 999);
    expect((await tapFrom(owner)).status).toBe(200);
    expect((await tapFrom(owner)).status).toBe(429);
    expect((await first.tap()).status).toBe(200);
  });
});
