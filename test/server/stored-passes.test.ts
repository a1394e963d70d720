import { eventually } from '../helpers/backend';
import { openPoster, verifiedPass } from '../helpers/phone';
import { RELEASES, storedBy } from '../helpers/releases';
import { upgradeFrom } from '../helpers/upgrade';

describe.each(RELEASES)('passes and posters of release %s', (release) => {
  const { apple, google, ...database } = storedBy(release, 'passes');
  let stack;

  const askFakes = async (path, body?) => {
    const request = { method: body ? 'POST' : 'GET', body: JSON.stringify(body) };
    const headers = { authorization: 'Bearer wallet_object.issuer' };
    return (await fetch(`${stack.fakesUrl}/${path}`, { ...request, headers })).json();
  };
  const atGoogle = (path, body?) => askFakes(`google-wallet/walletobjects/v1/${path}`, body);
  const bodies = ({ messages }) => messages.map(({ body }) => body);

  beforeAll(async () => {
    stack = await upgradeFrom(database);
    await atGoogle('loyaltyClass', google.class);
    // The fake holds labels to a length that Google only recommends, and 1.0.0's was longer.
    await atGoogle('loyaltyObject', { ...google.object, secondaryLoyaltyPoints: undefined });
  });
  afterAll(() => stack.stop());

  test('the updates that were waiting reach both wallets', async () => {
    await eventually(async () => {
      const headers = { authorization: `Bearer ${stack.keys.WORKER_SECRET}` };
      await fetch(`${stack.url}/functions/v1/pass-worker`, { method: 'POST', headers, body: '{}' });
      expect(await stack.sql('select status from messages')).toEqual(Array(3).fill({ status: 'sent' }));
    });

    const object = await atGoogle(`loyaltyObject/${google.object.id}`);
    expect([object.loyaltyPoints.balance.string, ...bodies(object)]).toEqual(['3 of 10', 'A bun on us']);
    expect(object.secondaryLoyaltyPoints.label).toBe('Rewards');
    expect(bodies(await atGoogle(`loyaltyClass/${google.class.id}`))).toEqual(['Open on Sunday']);

    expect(await askFakes(`control/calls/${apple.pushToken}`)).toContainEqual(
      expect.objectContaining({ status: 200 }),
    );
    const { secret } = database.tables['private.passes'].find(({ serial }) => serial === apple.serial);
    const pass = await verifiedPass(
      await fetch(
        `${stack.url}/functions/v1/passes/v1/passes/${stack.keys.APPLE_PASS_TYPE_ID}/${apple.serial}`,
        {
          headers: { authorization: `ApplePass ${secret}`, 'if-modified-since': apple.modified },
        },
      ),
    );
    expect(Object.keys(pass.files)).toContain('strip@2x.png');
    expect(Date.parse(pass.modified)).toBeGreaterThan(Date.parse(apple.modified));
    for (const text of ['3 of 10', 'A bun on us', 'Open on Sunday'])
      expect(Object.values(pass.fields).join()).toContain(text);
  });

  test('the printed poster gives a returning customer their own card, and a new one a new card', async () => {
    const poster = `${stack.url}/functions/v1/enrol/${database.tables['public.businesses'][0].enrol_token}`;
    const again = await (await openPoster(poster, 'google', google.cookie)).tap();
    expect((await again.json()).object.id).toBe(google.object.id);
    expect((await verifiedPass(await (await openPoster(poster, 'apple')).tap())).fields.stamps).toBe(
      '0 of 10',
    );
  });
});
