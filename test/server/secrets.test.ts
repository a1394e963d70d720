/** What the functions do with the keys and certificates that an operator gives them. */
import { makePassCertificate } from '../../dev/pass-certificate';
import { ago, backend, DAY, eventually, newShop } from '../helpers/backend';
import { withFunction } from '../helpers/lone-function';
import { addToAppleWallet, posterUrl } from '../helpers/phone';

let owner, pass;
beforeAll(async () => {
  owner = await newShop();
  ({ pass } = await addToAppleWallet(posterUrl(owner)));
});

const sync = (url, token = owner.token) =>
  fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body: JSON.stringify({ sent_at: ago(0) }),
  });

const download = (url, type = pass.passTypeIdentifier) =>
  fetch(`${url}/v1/passes/${type}/${pass.serialNumber}`, {
    headers: { authorization: `ApplePass ${pass.authenticationToken}` },
  });

const expectLogged = (log, text) => eventually(() => expect(log()).toContain(text));

describe("the project's keys", () => {
  const retired = { ...backend.keys, SUPABASE_ANON_KEY: 'retired', SUPABASE_SERVICE_ROLE_KEY: 'retired' };

  test('the publishable and secret keys come before the legacy ones, under any name', async () => {
    const secrets = {
      ...retired,
      SUPABASE_PUBLISHABLE_KEYS: JSON.stringify({ another: 'wrong', default: backend.anonKey }),
      SUPABASE_SECRET_KEYS: JSON.stringify({ rotated: backend.serviceKey }),
    };
    await withFunction('scan', secrets, async (url) => {
      expect((await sync(url)).status).toBe(200);
      for (const token of ['a.b.c', backend.anonKey])
        expect(await (await sync(url, token)).json()).toMatchObject({ reason: 'not_signed_in' });
    });
    await withFunction('passes', secrets, async (url) => expect((await download(url)).status).toBe(200));
  });

  test.each([
    ['scan', sync],
    ['passes', download],
  ])('%s logs a refusal of its own key, and does not blame the caller', (name, call) =>
    withFunction(name, retired, async (url, log) => {
      const response = await call(url);
      expect([response.status, (await response.json()).reason]).toEqual([500, 'server_error']);
      await expectLogged(log, "Supabase refused this function's own key");
    }),
  );
});

describe('the pass certificate', () => {
  const another = async (name) => ({ [name]: (await makePassCertificate())[name] });

  test.each([
    ['APPLE_PASS_CERT expired on 2026-03-04', () => makePassCertificate(new Date('2026-03-04'))],
    ['is for the pass type "pass.com.stampfinch.dev"', () => ({ APPLE_PASS_TYPE_ID: 'pass.com.example' })],
    ['is for the team "DEVTEAM000"', () => ({ APPLE_TEAM_ID: 'OTHERTEAM0' })],
    ['APPLE_PASS_KEY is not the key of APPLE_PASS_CERT', () => another('APPLE_PASS_KEY')],
    ['APPLE_WWDR_CERT is not the issuer', () => ({ APPLE_WWDR_CERT: backend.keys.APPLE_PASS_CERT })],
    ['APPLE_PASS_CERT is not a PEM certificate', () => ({ APPLE_PASS_CERT: 'pass.cer' })],
    ['APPLE_PASS_KEY is not an unencrypted PKCS#8', () => ({ APPLE_PASS_KEY: backend.keys.APP_STORE_KEY })],
  ])('no pass is made when: %s', async (fault, change) => {
    const secrets = { ...backend.keys, ...(await change()) };
    await withFunction('passes', secrets, async (url, log) => {
      const response = await download(url, secrets.APPLE_PASS_TYPE_ID);
      expect(response.status).toBe(503);
      expect(await response.json()).toEqual({
        reason: 'not_set_up',
        message: expect.stringContaining(fault),
      });
      await expectLogged(log, fault);
    });
  });

  test('its last 30 days give a warning, and still a pass', async () => {
    const end = ago(-29 * DAY);
    await withFunction('passes', await makePassCertificate(new Date(end)), async (url, log) => {
      expect((await download(url)).status).toBe(200);
      await expectLogged(log, `APPLE_PASS_CERT expires on ${end.slice(0, 10)}`);
    });
    await withFunction('passes', await makePassCertificate(new Date(ago(-31 * DAY))), async (url, log) => {
      expect((await download(url)).status).toBe(200);
      expect(log()).not.toContain('expires');
    });
  });
});
