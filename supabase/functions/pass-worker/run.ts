import { z } from 'zod';
import type { callAsService } from '../_shared/database.ts';
import type { Wallet } from '../_shared/wallet/pass.ts';
import type { WorkerRun } from '../_shared/worker.ts';
import { type Job, jobSchema, messagesOf } from './job.ts';
import type { Miss, PassPush } from './pass-push.ts';

// A hosted request has 2 s of CPU and 150 s in all. A run stops well short of both, and starts the next.
// Google's batch is about a second of its budget, so that another shop's turn is never far off.
const RUNS = { apple: { batches: 5, size: 100 }, google: { batches: 10, size: 6 } };
const RUN_MS = 30_000;
/** With the queue's growing waits, this is about three days. */
const MOST_TRIES = 80;

interface WorkerParts {
  callSql: typeof callAsService;
  pushFor(jobs: Job[]): PassPush;
}

/** What `finish_pass_jobs` is told of a job. */
function report(job: Job, misses: Miss[]) {
  const { target, version, devices } = job;
  const told = devices.map(({ id }) => id).filter((id) => !misses.some((miss) => miss.registration === id));
  const failures = misses.filter(({ why }) => why !== 'gone');
  const retry = job.refusals + 1 < MOST_TRIES ? failures.find(({ why }) => why !== 'hopeless') : undefined;
  // A customer who was told on one phone was told.
  const reached = job.wallet === 'google' ? !misses.length : job.reached || told.length > 0;
  const unreached = failures.length ? 'given_up' : 'not_in_wallet';
  return {
    target,
    version,
    outcome: retry?.why ?? (reached ? 'told' : unreached),
    answer: (retry ?? failures[0])?.answer,
    carried: job.news.filter((id) => messagesOf(job).some((message) => message.id === id)),
    told,
    gone: misses.flatMap(({ why, registration }) => (why === 'gone' && registration) || []),
  };
}

/** Each shop is reported by itself, so that none waits for another's lock or another's slow push. */
function pushBatch(jobs: Job[], { callSql, pushFor }: WorkerParts) {
  const push = pushFor(jobs);
  const notify = async (job: Job) => {
    const registrations = job.devices.map(({ id }) => id);
    return report(job, await push.notify(registrations, job.target));
  };
  return Promise.all(
    [...new Set(jobs.map(({ shop_id }) => shop_id))].map(async (business) => {
      const outcomes = await Promise.all(jobs.filter(({ shop_id }) => shop_id === business).map(notify));
      await callSql('finish_pass_jobs', z.unknown(), { business, outcomes });
    }),
  );
}

/** Works through one wallet's jobs. Answers whether some may be left. */
export async function runWorker(for_wallet: Wallet, { only, began }: WorkerRun, parts: WorkerParts) {
  const deadline = Date.now() + RUN_MS;
  const { batches, size } = RUNS[for_wallet];
  const bulk = only !== 'urgent';

  for (let i = 0; i < batches && Date.now() < deadline; i++) {
    const swept = bulk && (await parts.callSql('advance_sweep', z.boolean(), { for_wallet }));
    const jobs = await parts.callSql('claim_pass_jobs', z.array(jobSchema), {
      for_wallet,
      size,
      bulk,
      retry_before: began,
    });
    if (!jobs.length && !swept) return false;
    await pushBatch(jobs, parts);
  }
  return true;
}
