import { z } from 'zod';
import { callAsService } from '../_shared/database.ts';
import { createRouter, readJson } from '../_shared/http.ts';
import { pictureBucket } from '../_shared/pictures.ts';
import { ownCallsOnly, wakeWorker, workerRun } from '../_shared/worker.ts';
import { runWorker } from './run.ts';

/** A shop stays on the list until its folder is empty, so whatever fails here is tried again. */
async function removePicturesOfClosedShops() {
  const paths = await callAsService('tidy_closed_shops', z.array(z.string()));
  if (paths.length) await pictureBucket().remove(paths);
}

const app = createRouter('pass-worker').post('/', ownCallsOnly, async (c) => {
  const run = await readJson(c, workerRun);
  const scheduled = !run.only && !run.began;
  if (scheduled) run.began = new Date(await callAsService('server_time', z.string())).toISOString();

  const more = await runWorker(run);
  if (more) wakeWorker(run);
  if (scheduled) await removePicturesOfClosedShops();
  return c.json({ more });
});

Deno.serve(app.fetch);
