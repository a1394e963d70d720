import { setTimeout as sleep } from 'node:timers/promises';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { planOf } from '../_shared/rules/plans.ts';
import { addresses, outsideTimeout, stores } from '../_shared/settings.ts';
import type { AskStore, StoreAnswer } from './purchase.ts';

const STATUS = { active: 1, billingRetry: 3, grace: 4, revoked: 5 };
const NOT_IN_THIS_ENVIRONMENT = 4040010;
/** The account, app or transaction was not found, "but you can try again". */
const RETRYABLE = [4040002, 4040004, 4040006];
const RETRY_AFTER_MS = [300, 900];

// These come straight from Apple over TLS, so their signatures add nothing.
const signed = <T>(schema: z.ZodType<T>) => z.string().transform((jws) => schema.parse(decodeJwt(jws)));

const latestTransaction = z.object({
  status: z.int(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signed(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signed(
    z.object({
      autoRenewStatus: z.int().optional(),
      autoRenewProductId: z.string().optional(),
      gracePeriodExpiresDate: z.number().optional(),
    }),
  ),
});
const statuses = z.object({ data: z.array(z.object({ lastTransactions: z.array(latestTransaction) })) });
const refusal = z.object({ errorCode: z.int() });

function readTransaction(latest: z.infer<typeof latestTransaction>): StoreAnswer {
  const { status, signedTransactionInfo: bought, signedRenewalInfo: renewal } = latest;
  const stillBills = [STATUS.active, STATUS.grace, STATUS.billingRetry].includes(status);
  // A refund leaves the expiry date as it was.
  const cutOff = (status === STATUS.revoked && bought.revocationDate) || Infinity;
  const until = (time: number) => new Date(Math.min(time, cutOff));
  return {
    key: latest.originalTransactionId,
    productId: bought.productId,
    renewsAs:
      stillBills && renewal.autoRenewStatus ? (renewal.autoRenewProductId ?? bought.productId) : undefined,
    account: bought.appAccountToken,
    status: status === STATUS.active ? 'active' : status === STATUS.grace ? 'grace' : 'expired',
    periodEnd: until(bought.expiresDate),
    graceEnd: until(renewal.gracePeriodExpiresDate ?? bought.expiresDate),
  };
}

export const askAppStore: AskStore = async (transactionId) => {
  const { appId, issuer, keyId, key } = stores.apple.get();
  const token = await new SignJWT({ bid: appId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuer)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(key, 'ES256'));

  async function ask(
    host: string,
    [wait, ...later] = RETRY_AFTER_MS,
  ): Promise<{ status: number; body: string; errorCode: number }> {
    const response = await fetch(`${host}/inApps/v1/subscriptions/${transactionId}`, {
      headers: { Authorization: `Bearer ${token}` },
      signal: outsideTimeout(),
    });
    const [status, body] = [response.status, await response.text()];
    const errorCode = status === 404 ? refusal.parse(JSON.parse(body)).errorCode : 0;
    if (!RETRYABLE.includes(errorCode)) return { status, body, errorCode };
    if (!wait) throw new Error(`The App Store keeps answering ${body}`);
    await sleep(wait);
    return ask(host, later);
  }

  // App Review buys in the sandbox, and production answers 401 until the app is released.
  const production = await ask(addresses.appStore);
  const trySandbox = production.status === 401 || production.errorCode === NOT_IN_THIS_ENVIRONMENT;
  const { status, body } = trySandbox ? await ask(addresses.appStoreSandbox) : production;
  if (status === 400 || status === 404) return 'unknown';
  if (status !== 200) throw new Error(`The App Store answered ${status}: ${body}`);

  const [latest] = statuses
    .parse(JSON.parse(body))
    .data.flatMap(({ lastTransactions }) => lastTransactions)
    .filter(({ signedTransactionInfo }) => planOf(signedTransactionInfo.productId))
    .sort((a, b) => b.signedTransactionInfo.expiresDate - a.signedTransactionInfo.expiresDate);
  return latest ? readTransaction(latest) : 'unknown';
};
