/** What the app sends is only a key for asking the store. The store's answer is what gets written. */
import { z } from 'zod';
import { callAsService, callAsUser } from '../_shared/database.ts';
import { createRouter, readJson, Refusal } from '../_shared/http.ts';
import { planOf } from '../_shared/rules/plans.ts';
import { ownCallsOnly } from '../_shared/worker.ts';
import { askAppStore } from './app-store.ts';
import { askGooglePlay } from './google-play.ts';
import type { StoreAnswer } from './purchase.ts';

const BATCHES_PER_RUN = 15;

const claim = z.object({ store: z.enum(['apple', 'google']), key: z.string().regex(/^\w[\w.-]{0,999}$/) });
const shopClaim = claim.extend({ business_id: z.string() });
type Claim = z.infer<typeof shopClaim>;

const isFor = ({ business_id }: Claim, answer: StoreAnswer) => answer.account?.toLowerCase() === business_id;

async function ask({ store, key }: Claim) {
  const answer = await { apple: askAppStore, google: askGooglePlay }[store](key).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    console.error(error);
    throw new Refusal(
      502,
      'store_unreachable',
      'The store did not answer. Try "Restore purchases" in a moment.',
    );
  });
  if (!answer || !planOf(answer.productId))
    throw new Refusal(404, 'unknown_purchase', 'The store does not know this purchase.');
  if (answer.status === 'pending')
    throw new Refusal(409, 'pending', 'The store is still waiting for the payment.');
  return answer;
}

async function record({ business_id, store }: Claim, answer: StoreAnswer) {
  const { key, status, productId, periodEnd, graceEnd, replaces } = answer;
  const purchase = {
    store,
    key,
    status,
    plan: planOf(productId),
    period_ends_at: periodEnd.toISOString(),
    grace_ends_at: graceEnd.toISOString(),
  };
  const subscription = await callAsService('record_purchase', z.looseObject({}), {
    business: business_id,
    purchase,
    replaces,
  });
  // The daily check tries again.
  await answer.acknowledge?.().catch(console.error);
  return subscription;
}

async function recheck(due: Claim) {
  const answer = await ask(due);
  // Bought again for another business, it no longer serves this one.
  await record(due, isFor(due, answer) ? answer : { ...answer, status: 'expired' });
}

const app = createRouter('billing')
  .post('/', async (c) => {
    const mine = {
      ...(await readJson(c, claim)),
      business_id: await callAsUser(c, 'owned_business', z.string()),
    };
    const answer = await ask(mine);
    if (!isFor(mine, answer))
      throw new Refusal(409, 'other_business', 'This subscription was bought for another shop.');
    return c.json(await record(mine, answer));
  })
  .post('/recheck', ownCallsOnly, async (c) => {
    let checked = 0;
    for (let i = 0; i < BATCHES_PER_RUN; i++) {
      const due = await callAsService('claim_due_purchases', z.array(shopClaim));
      if (!due.length) break;
      await Promise.all(due.map((purchase) => recheck(purchase).catch(console.error)));
      checked += due.length;
    }
    return c.json({ checked });
  });

Deno.serve(app.fetch);
