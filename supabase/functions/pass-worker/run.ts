import { z } from 'zod';
import { callAsService } from '../_shared/database.ts';
import type { WorkerRun } from '../_shared/worker.ts';
import { type Job, jobSchema, walletPush } from './pass-push.ts';

// A hosted request has 2 s of CPU and 150 s in all. A run stops well short of both, and starts the next.
const BATCH = 100;
const BATCHES_PER_RUN = 5;
const DRAWINGS_PER_RUN = 3;
const RUN_MS = 30_000;

class Postponed extends Error {}

async function pushBatch(jobs: Job[], beforeDrawing: () => void) {
  const push = walletPush(jobs, beforeDrawing);
  const dead: string[] = [];
  const errors = new Set<string>();
  const outcomes = await Promise.all(
    jobs.map(async ({ target, version, devices }) => {
      try {
        dead.push(
          ...(await push.notify(
            devices.map(({ id }) => id),
            target,
          )),
        );
        return { target, version, outcome: 'done' };
      } catch (error) {
        if (error instanceof Postponed) return { target, version, outcome: 'postponed' };
        errors.add(String(error));
        return { target, version, outcome: 'refused' };
      }
    }),
  );
  if (errors.size) console.error('Pass updates were refused:', [...errors].slice(0, 3));
  await callAsService('finish_pass_jobs', z.unknown(), { outcomes, dead_devices: dead });
}

/** Answers whether work may be left. */
export async function runWorker({ only, began }: WorkerRun) {
  const deadline = Date.now() + RUN_MS;
  const bulk = only !== 'urgent';
  let drawings = 0;
  let [busy, hadMessages] = [true, bulk];

  for (let i = 0; busy && i < BATCHES_PER_RUN && drawings <= DRAWINGS_PER_RUN && Date.now() < deadline; i++) {
    const jobs = await callAsService('claim_pass_jobs', z.array(jobSchema), {
      size: BATCH,
      bulk,
      retry_before: began,
    });
    if (jobs.length) {
      await pushBatch(jobs, () => {
        if (++drawings > DRAWINGS_PER_RUN) throw new Postponed();
      });
    }
    // A sweep is cut into jobs only as fast as they go, so the queue stays short.
    const swept = bulk && jobs.length < BATCH && (await callAsService('advance_sweep', z.boolean()));
    busy = jobs.length > 0 || swept;
    hadMessages ||= jobs.some(({ messages }) => messages.length);
  }
  if (hadMessages) await callAsService('settle_messages', z.unknown());
  return busy;
}
