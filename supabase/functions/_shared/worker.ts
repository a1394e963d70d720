import type { MiddlewareHandler } from 'hono';
import { timingSafeEqual } from 'hono/utils/buffer';
import { z } from 'zod';
import { Refusal } from './http.ts';
import { projectUrl, workerSecret } from './settings.ts';

declare const EdgeRuntime: { waitUntil(work: Promise<unknown>): void } | undefined;

const GATHER_MS = 200;

export const WORKER_TASKS = ['apple', 'google', 'closed_shops'] as const;

/** With no fields it is the schedule's run, which also retries what was refused. */
export const workerRun = z.object({
  only: z.enum(['urgent', 'new']).optional(),
  /** Set when one run hands over to the next, so that the two do not retry each other's refusals. */
  began: z.iso.datetime({ offset: true }).optional(),
  /** The one task that it hands over. */
  task: z.enum(WORKER_TASKS).optional(),
});
export type WorkerRun = z.infer<typeof workerRun>;

/** Lets in the schedule and our own functions. */
export const ownCallsOnly: MiddlewareHandler = async (c, next) => {
  if (
    !workerSecret ||
    !(await timingSafeEqual(c.req.header('Authorization') ?? '', `Bearer ${workerSecret}`))
  ) {
    throw new Refusal(401, 'unauthorized', 'This needs WORKER_SECRET as a bearer token.');
  }
  await next();
};

const callFunction = (path: string, body: object) =>
  fetch(`${projectUrl}/functions/v1/${path}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${workerSecret}` },
    body: JSON.stringify(body),
  }).then((response) => response.text());

/** A failure is only logged: the schedule starts the same work again anyway. */
function inBackground(work: Promise<unknown>) {
  const settled = work.catch(console.error);
  if (typeof EdgeRuntime !== 'undefined') EdgeRuntime.waitUntil(settled);
}

export const startFunction = (path: string, body = {}) => inBackground(callFunction(path, body));

export const wakeWorker = (run: WorkerRun) => startFunction('pass-worker', run);

let gathering = false;

/** Waits a moment, so that the reply leaves first and a rush of stamps shares one run. */
export function wakeWorkerForStamps() {
  if (gathering) return;
  gathering = true;
  inBackground(
    new Promise((resolve) => setTimeout(resolve, GATHER_MS)).then(() => {
      gathering = false;
      return callFunction('pass-worker', { only: 'urgent' } satisfies WorkerRun);
    }),
  );
}
