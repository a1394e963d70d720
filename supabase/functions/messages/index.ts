import { z } from 'zod';
import { callAsUser } from '../_shared/database.ts';
import { createRouter, readJson } from '../_shared/http.ts';
import { clientId } from '../_shared/rules/scan-request.ts';
import { wakeWorker } from '../_shared/worker.ts';

const message = z.object({ client_id: clientId, text: z.string(), card_id: z.guid().optional() });

const app = createRouter('messages').post('/', async (c) => {
  await callAsUser(c, 'send_message', z.unknown(), await readJson(c, message));
  wakeWorker({ only: 'new' });
  return c.json({ status: 'queued' });
});

Deno.serve(app.fetch);
