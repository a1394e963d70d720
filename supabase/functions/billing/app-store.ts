import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { planOf } from '../_shared/rules/plans.ts';
import { addresses, outsideTimeout, stores } from '../_shared/settings.ts';
import type { AskStore } from './purchase.ts';

// These come straight from Apple over TLS, so their signatures add nothing.
const signed = <T>(schema: z.ZodType<T>) => z.string().transform((jws) => schema.parse(decodeJwt(jws)));

const latestTransaction = z.object({
  status: z.int(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signed(
    z.object({ productId: z.string(), expiresDate: z.number(), appAccountToken: z.string().optional() }),
  ),
  signedRenewalInfo: signed(z.object({ gracePeriodExpiresDate: z.number().optional() })),
});
const statuses = z.object({ data: z.array(z.object({ lastTransactions: z.array(latestTransaction) })) });

export const askAppStore: AskStore = async (transactionId) => {
  const { appId, issuer, keyId, key } = stores.apple.get();
  const token = await new SignJWT({ bid: appId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuer)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(key, 'ES256'));

  async function ask(host: string) {
    const response = await fetch(`${host}/inApps/v1/subscriptions/${transactionId}`, {
      headers: { Authorization: `Bearer ${token}` },
      signal: outsideTimeout(),
    });
    return { status: response.status, body: await response.text() };
  }

  // App Review buys in the sandbox, and production answers 401 until the app is released.
  let { status, body } = await ask(addresses.appStore);
  if (status === 401 || (status === 404 && body.includes('4040010')))
    ({ status, body } = await ask(addresses.appStoreSandbox));
  if (status === 400 || status === 404) return undefined;
  if (status !== 200) throw new Error(`The App Store answered ${status}: ${body}`);

  const [latest] = statuses
    .parse(JSON.parse(body))
    .data.flatMap(({ lastTransactions }) => lastTransactions)
    .filter(({ signedTransactionInfo }) => planOf(signedTransactionInfo.productId))
    .sort((a, b) => b.signedTransactionInfo.expiresDate - a.signedTransactionInfo.expiresDate);
  if (!latest) return undefined;

  const { productId, expiresDate, appAccountToken } = latest.signedTransactionInfo;
  const inGrace = latest.status === 4;
  return {
    key: latest.originalTransactionId,
    productId,
    account: appAccountToken,
    status: latest.status === 1 ? 'active' : inGrace ? 'grace' : 'expired',
    periodEnd: new Date(expiresDate),
    graceEnd: new Date(latest.signedRenewalInfo.gracePeriodExpiresDate ?? expiresDate),
  };
};
