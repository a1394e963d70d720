/** Both app stores' server APIs, after Apple's server library and Google's androidpublisher reference. */
import { createPrivateKey, createPublicKey } from 'node:crypto';
import { Hono } from 'hono';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import type { Keys } from '../keys';
import { needsScope } from './google-auth';
import { type Purchase, STATES, storeCounter } from './store-counter';

const DAY = 86_400_000;

const expiry = ({ since, state, productId }: Purchase) =>
  since + DAY * (state === 'active' && productId.endsWith('yearly') ? 365 : STATES[state].days);
const graceEnd = ({ since, state }: Purchase) => (state === 'grace' ? since + 11 * DAY : undefined);
const refundedAt = ({ since, state }: Purchase) => (state === 'refunded' ? since - DAY / 2 : undefined);
const accountIds = (purchase?: Purchase) =>
  purchase?.account ? { obfuscatedExternalAccountId: purchase.account } : undefined;
const googleError = (code: number, message: string) =>
  Response.json({ error: { code, message } }, { status: code });

export function appStores(keys: Keys) {
  const purchases = new Map<string, Purchase>();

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
        revocationDate: refundedAt(purchase),
        appAccountToken: purchase.account,
      }),
      signedRenewalInfo: await sign({
        autoRenewStatus: Number(STATES[purchase.state].renews),
        autoRenewProductId: purchase.nextProductId ?? purchase.productId,
        gracePeriodExpiresDate: graceEnd(purchase),
      }),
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
      if (!purchase) return googleError(400, 'Invalid Value');
      const { state, productId, acknowledged, resubscribes } = purchase;
      if (state === 'forgotten') return googleError(410, 'It has been expired for too long.');
      return c.json({
        subscriptionState: `SUBSCRIPTION_STATE_${STATES[state].google}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        linkedPurchaseToken: purchase.replaces,
        externalAccountIdentifiers: accountIds(purchase),
        outOfAppPurchaseContext:
          resubscribes && !acknowledged
            ? {
                expiredPurchaseToken: resubscribes,
                expiredExternalAccountIdentifiers: accountIds(purchases.get(resubscribes)),
              }
            : undefined,
        lineItems: [
          {
            productId,
            expiryTime: new Date(refundedAt(purchase) ?? graceEnd(purchase) ?? expiry(purchase)),
            autoRenewingPlan: { autoRenewEnabled: STATES[state].renews || undefined },
          },
        ],
      });
    })
    .post('/subscriptions/:product/tokens/:call', async (c) => {
      const purchase = purchases.get(c.req.param('call').replace(/:acknowledge$/, ''));
      const { externalAccountIds: ids } = await c.req.json<{
        externalAccountIds?: { obfuscatedAccountId: string };
      }>();
      if (!purchase || (ids && !purchase.resubscribes)) return googleError(400, 'Invalid Value');
      purchase.acknowledged = true;
      purchase.account ??= ids?.obfuscatedAccountId;
      return c.body(null, 204);
    });

  return new Hono()
    .route('/counter', storeCounter(purchases))
    .route('/apple', apple)
    .route('/google', google);
}
