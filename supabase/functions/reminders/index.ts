import { z } from 'zod';
import { callAsService } from '../_shared/database.ts';
import { createRouter } from '../_shared/http.ts';
import { ownCallsOnly, wakeWorker } from '../_shared/worker.ts';

/** Keeps inside a hosted request's CPU time. What is left goes with the next hour's run. */
const MOST_CALLS = 1000;

const app = createRouter('reminders').post('/', ownCallsOnly, async (c) => {
  let shop: string | null | undefined;
  for (let calls = 0; shop !== null && calls < MOST_CALLS; calls++) {
    shop = await callAsService('queue_reminders', z.string().nullable(), { from_shop: shop });
  }
  wakeWorker({ only: 'new' });
  return c.json({ more: shop !== null });
});

Deno.serve(app.fetch);
