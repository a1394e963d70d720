import { z } from 'zod';
import { callAsService } from '../_shared/database.ts';
import { createRouter, validate } from '../_shared/http.ts';
import { ownCallsOnly, startFunction, wakeWorker } from '../_shared/worker.ts';

/** Keeps inside a hosted request's CPU time. The next run goes on from the shop where this one stops. */
const CALLS_PER_RUN = 250;

const app = createRouter('reminders').post('/', ownCallsOnly, async (c) => {
  let shop: string | null | undefined = validate(z.guid().optional(), c.req.query('from_shop'));
  for (let calls = 0; shop !== null && calls < CALLS_PER_RUN; calls++) {
    shop = await callAsService('queue_reminders', z.string().nullable(), { from_shop: shop });
  }
  if (shop) startFunction(`reminders?from_shop=${shop}`);
  wakeWorker({ only: 'new' });
  return c.json({ more: shop !== null });
});

Deno.serve(app.fetch);
