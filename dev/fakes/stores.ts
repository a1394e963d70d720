/** Both app stores: their server APIs, and a counter where the app's fake buys and tests set states. */
import { createPrivateKey, createPublicKey, randomInt } from 'node:crypto';
import { Hono } from 'hono';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import type { Keys } from '../keys';
import { needsScope } from './google-auth';

const DAY = 86_400_000;

/** A shop with no purchase is in its trial. */
const STATES = {
  active: { apple: 1, google: 'ACTIVE', days: 30 },
  cancelled: { apple: 1, google: 'CANCELED', days: 5 },
  grace: { apple: 4, google: 'IN_GRACE_PERIOD', days: -5 },
  expired: { apple: 2, google: 'EXPIRED', days: -20 },
  pending: { apple: 2, google: 'PENDING', days: 0 },
};

interface Purchase {
  account: string;
  productId: string;
  state: keyof typeof STATES;
  sandbox?: boolean;
  acknowledged?: boolean;
  replaces?: string;
}

export function appStores(keys: Keys) {
  const purchases = new Map<string, Purchase>();
  const nextOutcome = new Map<string, string>();
  const expiry = ({ state, productId }: Purchase) =>
    Date.now() + DAY * (state === 'active' && productId.endsWith('yearly') ? 365 : STATES[state].days);
  const graceEnd = ({ state }: Purchase) => (state === 'grace' ? Date.now() + 11 * DAY : undefined);

  const counter = new Hono()
    .post('/buy', async (c) => {
      const wanted = await c.req.json<Omit<Purchase, 'state'>>();
      const outcome = nextOutcome.get(wanted.account);
      if (nextOutcome.delete(wanted.account)) return c.json({ outcome });
      const key = String(randomInt(2 ** 47));
      purchases.set(key, { state: 'active', ...wanted });
      return c.json({ outcome: 'purchased', key });
    })
    .get('/owned/:account', (c) =>
      c.json(
        [...purchases]
          .filter(([, { account, state }]) => account === c.req.param('account') && state !== 'expired')
          .map(([key]) => key),
      ),
    )
    .put('/next/:account/:outcome{cancelled|pending|failed}', (c) =>
      c.json(nextOutcome.set(c.req.param('account'), c.req.param('outcome')).size),
    )
    .put('/purchases/:account', async (c) => {
      const change = await c.req.json<Partial<Purchase>>();
      const owned = [...purchases.values()].filter(({ account }) => account === c.req.param('account'));
      return c.json(owned.map((purchase) => Object.assign(purchase, change)));
    });

  const sign = (claims: JWTPayload) =>
    new SignJWT(claims).setProtectedHeader({ alg: 'ES256' }).sign(createPrivateKey(keys.APP_STORE_KEY));

  const apple = new Hono().get('/:environment/inApps/v1/subscriptions/:id', async (c) => {
    const token = await jwtVerify(
      c.req.header('Authorization')?.slice(7) ?? '',
      createPublicKey(keys.APP_STORE_KEY),
      {
        issuer: keys.APP_STORE_ISSUER_ID,
        audience: 'appstoreconnect-v1',
        requiredClaims: ['iat', 'exp'],
      },
    );
    if (token.payload.bid !== keys.STORE_APP_ID || token.protectedHeader.kid !== keys.APP_STORE_KEY_ID)
      return c.body(null, 401);

    const purchase = purchases.get(c.req.param('id'));
    if (!purchase || Boolean(purchase.sandbox) !== (c.req.param('environment') === 'sandbox')) {
      return c.json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' }, 404);
    }
    const transaction = {
      status: STATES[purchase.state].apple,
      originalTransactionId: c.req.param('id'),
      signedTransactionInfo: await sign({
        productId: purchase.productId,
        expiresDate: expiry(purchase),
        appAccountToken: purchase.account,
      }),
      signedRenewalInfo: await sign({ gracePeriodExpiresDate: graceEnd(purchase) }),
    };
    return c.json({
      bundleId: keys.STORE_APP_ID,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [transaction] }],
    });
  });

  const google = new Hono()
    .basePath(`/androidpublisher/v3/applications/${keys.STORE_APP_ID}/purchases`)
    .use(needsScope('androidpublisher'))
    .get('/subscriptionsv2/tokens/:token', (c) => {
      const purchase = purchases.get(c.req.param('token'));
      if (!purchase) return c.json({ error: { code: 400, message: 'Invalid Value' } }, 400);
      return c.json({
        subscriptionState: `SUBSCRIPTION_STATE_${STATES[purchase.state].google}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        linkedPurchaseToken: purchase.replaces,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.account },
        lineItems: [
          { productId: purchase.productId, expiryTime: new Date(graceEnd(purchase) ?? expiry(purchase)) },
        ],
      });
    })
    .post('/subscriptions/:product/tokens/:call', (c) => {
      const purchase = purchases.get(c.req.param('call').replace(/:acknowledge$/, ''));
      if (purchase) purchase.acknowledged = true;
      return c.body(null, purchase ? 204 : 400);
    });

  return new Hono().route('/counter', counter).route('/apple', apple).route('/google', google);
}
