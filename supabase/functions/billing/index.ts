/** What the app sends is only a key for asking the store. The store's answer is what gets written. */
import { z } from 'zod';
import { callAsService, callAsUser } from '../_shared/database.ts';
import { createRouter, readJson, Refusal } from '../_shared/http.ts';
import { planOf } from '../_shared/rules/plans.ts';
import { ownCallsOnly } from '../_shared/worker.ts';
import { askAppStore } from './app-store.ts';
import { askGooglePlay } from './google-play.ts';
import type { NoAnswer } from './purchase.ts';

const BATCHES_PER_RUN = 15;

const claim = z.object({ store: z.enum(['apple', 'google']), key: z.string().regex(/^\w[\w.-]{0,999}$/) });
const shopClaim = claim.extend({ business: z.string() });
type Claim = z.infer<typeof shopClaim>;

const subscription = z.looseObject({});

const REFUSALS: Record<NoAnswer | 'foreign', ConstructorParameters<typeof Refusal>> = {
  pending: [409, 'pending', 'The store is still waiting for the payment.'],
  unknown: [404, 'unknown_purchase', 'The store does not know this purchase.'],
  gone: [404, 'unknown_purchase', 'The store no longer knows this purchase.'],
  foreign: [
    409,
    'other_business',
    'This store account pays for another shop. Each shop needs a store account of its own.',
  ],
};

const ask = ({ store, key }: Claim) =>
  ({ apple: askAppStore, google: askGooglePlay })[store](key).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    console.error(error);
    throw new Refusal(502, 'store_unreachable', 'The store did not answer. Try again in a moment.');
  });

/** Answers the shop's subscription, or why the purchase was not recorded. */
async function verify(claimed: Claim) {
  const answer = await ask(claimed);
  if (typeof answer === 'string') return answer;
  const plan = planOf(answer.productId);
  if (!plan) return 'unknown';

  const { business, store } = claimed;
  const recorded = await callAsService('record_purchase', subscription.nullable(), {
    business,
    purchase: {
      store,
      plan,
      key: answer.key,
      status: answer.status,
      renews_as: planOf(answer.renewsAs),
      period_ends_at: answer.periodEnd.toISOString(),
      grace_ends_at: answer.graceEnd.toISOString(),
      unacknowledged: Boolean(answer.acknowledge),
    },
    replaces: answer.replaces,
    named: z.guid().safeParse(answer.account).data,
  });
  if (!recorded) return 'foreign';
  // The next scheduled check tries again.
  await answer.acknowledge?.(business).catch(console.error);
  return recorded;
}

async function recheck(held: Claim) {
  const outcome = await verify(held);
  if (outcome === 'gone' || outcome === 'foreign') await callAsService('end_purchase', z.unknown(), held);
  if (outcome === 'unknown') throw new Refusal(...REFUSALS.unknown);
}

const app = createRouter('billing')
  .post('/', async (c) => {
    const outcome = await verify({
      ...(await readJson(c, claim)),
      business: await callAsUser(c, 'owned_business', z.string()),
    });
    if (typeof outcome === 'string') throw new Refusal(...REFUSALS[outcome]);
    return c.json(outcome);
  })
  .post('/refresh', async (c) => {
    const business = await callAsUser(c, 'owned_business', z.string());
    const held = await callAsService('followed_purchases', z.array(shopClaim), { business });
    await Promise.all(held.map(recheck));
    const { shop } = await callAsUser(c, 'my_membership', z.object({ shop: z.object({ subscription }) }));
    return c.json(shop.subscription);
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
