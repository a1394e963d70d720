/** Records the calls that the fakes get, and makes them slow or refusing on demand. */
import { setTimeout as sleep } from 'node:timers/promises';
import { Hono, type MiddlewareHandler } from 'hono';

interface Fault {
  status?: number;
  body?: object;
  headers?: Record<string, string>;
  delayMs?: number;
  /** The service does what was asked, and only its answer fails. */
  afterwards?: boolean;
}

interface Call {
  at: number;
  method: string;
  path: string;
  body: string;
  status: number;
}

const CALLS_KEPT = 100_000;

export function createControl() {
  const faults = new Map<string, Fault>();
  const calls: Call[] = [];

  const watch: MiddlewareHandler = async (c, next) => {
    const call = { at: Date.now(), method: c.req.method, path: c.req.path, body: await c.req.text() };
    const applies = (words: string) =>
      words.split(' ').every((word) => (call.path + call.body).includes(word));
    const [, fault] = [...faults].find(([words]) => applies(words)) ?? [];
    if (fault?.delayMs) await sleep(fault.delayMs);
    if (!fault?.status || fault.afterwards) await next();
    if (fault?.status) c.res = Response.json(fault.body ?? { reason: 'Refused' }, fault);
    if (calls.push({ ...call, status: c.res.status }) > CALLS_KEPT) calls.splice(0, CALLS_KEPT / 2);
  };

  // A fault applies to calls whose path or body holds all of its words, so tests do not disturb each other.
  const routes = new Hono()
    .put('/faults/:words', async (c) =>
      c.json(faults.set(c.req.param('words'), await c.req.json<Fault>()).size),
    )
    .delete('/faults/:words', (c) => c.json(faults.delete(c.req.param('words'))))
    .get('/calls/:word', (c) => {
      const word = c.req.param('word');
      return c.json(calls.filter(({ path, body }) => path.includes(word) || body.includes(word)));
    });

  return { watch, routes };
}
