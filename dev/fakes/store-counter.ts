/** Where the app's fake store buys, and where tests say what becomes of a purchase. */
import { randomInt } from 'node:crypto';
import { Hono } from 'hono';

/** `days` is until the paid period's end. A shop with no purchase is in its trial. */
export const STATES = {
  active: { apple: 1, google: 'ACTIVE', days: 30, renews: true },
  cancelled: { apple: 1, google: 'CANCELED', days: 5, renews: false },
  grace: { apple: 4, google: 'IN_GRACE_PERIOD', days: -5, renews: true },
  on_hold: { apple: 3, google: 'ON_HOLD', days: -17, renews: true },
  expired: { apple: 2, google: 'EXPIRED', days: -20, renews: false },
  refunded: { apple: 5, google: 'EXPIRED', days: 25, renews: false },
  forgotten: { apple: 2, google: 'EXPIRED', days: -61, renews: false },
  pending: { apple: 2, google: 'PENDING', days: 0, renews: false },
};

export interface Purchase {
  /** The store account that pays. Unless told otherwise, each shop has one, named by its id. */
  buyer: string;
  /** The shop that it names. An offer code or Play's Resubscribe names none. */
  account?: string;
  /** Without one, both stores know it. */
  store?: string;
  productId: string;
  nextProductId?: string;
  state: keyof typeof STATES;
  /** When it came into this state. */
  since: number;
  sandbox?: boolean;
  acknowledged?: boolean;
  replaces?: string;
  /** The expired purchase on which Play's Resubscribe was tapped. */
  resubscribes?: string;
}

export function storeCounter(purchases: Map<string, Purchase>) {
  const nextOutcome = new Map<string, string>();

  /** What a phone lists. Only Play includes what is not paid yet. */
  function owned(buyer: string, store: string) {
    const listed = ['active', 'cancelled', 'grace', store === 'google' && 'pending'];
    return [...purchases].filter(
      ([, one]) => one.buyer === buyer && (one.store ?? store) === store && listed.includes(one.state),
    );
  }

  return new Hono()
    .post('/buy', async (c) => {
      const wanted = await c.req.json<Partial<Purchase> & Pick<Purchase, 'productId'>>();
      const buyer = wanted.buyer ?? wanted.account ?? '';
      const outcome = nextOutcome.get(buyer);
      nextOutcome.delete(buyer);
      if (outcome && outcome !== 'pending') return c.json({ outcome });

      // Apple keeps one subscription for an account, and changes its plan at the next renewal.
      const [running] = wanted.store === 'apple' ? owned(buyer, 'apple') : [];
      if (running) {
        running[1].nextProductId = wanted.productId;
        return c.json({ outcome: 'purchased', key: running[0] });
      }

      const [key, since] = [String(randomInt(2 ** 47)), Date.now()];
      purchases.set(key, { state: outcome ? 'pending' : 'active', since, ...wanted, buyer });
      if (outcome) return c.json({ outcome });
      Object.assign(purchases.get(wanted.replaces ?? '') ?? {}, { state: 'expired', since });
      return c.json({ outcome: 'purchased', key });
    })
    .get('/owned/:buyer/:store', (c) =>
      c.json(owned(c.req.param('buyer'), c.req.param('store')).map(([key]) => key)),
    )
    .put('/next/:buyer/:outcome{cancelled|pending|failed}', (c) =>
      c.json(nextOutcome.set(c.req.param('buyer'), c.req.param('outcome')).size),
    )
    .put('/purchases/:buyer', async (c) => {
      const change = await c.req.json<Partial<Purchase>>();
      const bought = [...purchases.values()].filter(({ buyer }) => buyer === c.req.param('buyer'));
      return c.json(bought.map((purchase) => Object.assign(purchase, { since: Date.now() }, change)));
    });
}
