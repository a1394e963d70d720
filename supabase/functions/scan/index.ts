import { z } from 'zod';
import { cleanCode, isCardCode, isSerial } from '../_shared/rules/codes.ts';
import { callAsUser } from '../_shared/database.ts';
import { createRouter, readJson } from '../_shared/http.ts';
import { clientId, scanAction, scanRequest } from '../_shared/rules/scan-request.ts';
import { wakeWorkerForStamps } from '../_shared/worker.ts';
import { refuseOldApp } from './app-version.ts';

const answered = z.looseObject({ results: z.array(z.looseObject({ status: z.int() })) });
const labelled = z.object({ client_id: z.string() });
const idOf = (item: unknown) => labelled.safeParse(item).data?.client_id ?? null;

/** A malformed item goes on as its id alone, which the database refuses in its turn. */
function forDatabase(item: unknown) {
  const action = scanAction.safeParse(item).data;
  if (!action) return { client_id: clientId.safeParse(idOf(item)).data };
  return { ...action, serial: cleanCode(action.serial) };
}

const app = createRouter('scan').post('/', async (c) => {
  const request = await readJson(c, scanRequest);
  refuseOldApp(request.app_version);
  const lookUp = cleanCode(request.look_up ?? '');
  const reply = await callAsUser(c, 'scan', answered, {
    ...request,
    actions: request.actions.map(forDatabase),
    look_up: isSerial(lookUp) || isCardCode(lookUp) ? lookUp : undefined,
  });
  const results = reply.results.map((result, i) => ({ ...result, client_id: idOf(request.actions[i]) }));
  if (results.some(({ status }) => status === 200)) wakeWorkerForStamps();
  return c.json({ ...reply, results });
});

Deno.serve(app.fetch);
