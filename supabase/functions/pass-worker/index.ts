import { z } from 'zod';
import { callAsService } from '../_shared/database.ts';
import { createRouter, readJson } from '../_shared/http.ts';
import { ownCallsOnly, wakeWorker, WORKER_TASKS, workerRun } from '../_shared/worker.ts';
import { clearClosedShops } from './closed-shops.ts';
import { runWorker } from './run.ts';
import { walletPush } from './wallet-push.ts';

const app = createRouter('pass-worker').post('/', ownCallsOnly, async (c) => {
  const run = await readJson(c, workerRun);
  if (!run.only) run.began ??= new Date(await callAsService('server_time', z.string())).toISOString();
  const parts = { callSql: callAsService, pushFor: walletPush() };

  // Each task hands over to a next run of its own, so none holds up another.
  const left = await Promise.all(
    (run.task ? [run.task] : WORKER_TASKS).map(async (task) => {
      const more =
        task === 'closed_shops' ? !run.only && (await clearClosedShops()) : await runWorker(task, run, parts);
      if (more) wakeWorker({ ...run, task });
      return more;
    }),
  );
  return c.json({ more: left.includes(true) });
});

Deno.serve(app.fetch);
