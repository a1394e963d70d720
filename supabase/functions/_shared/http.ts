import { type Context, Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';
import type { FaultCode } from './rules/faults.ts';

/** Thrown anywhere under a handler; answered as `{ reason, message }`. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly reason: FaultCode,
    message: string,
  ) {
    super(message);
  }
}

const refuseInJson = (c: Context, { status, reason, message }: Refusal): Response | Promise<Response> =>
  c.json({ reason, message: message || undefined }, status);

/** Hono's own `cors` would turn every answer into a stream, which is slower to send. */
const allowAnyOrigin: MiddlewareHandler = (c, next) => {
  c.header('Access-Control-Allow-Origin', '*');
  return next();
};

/** A function's router, with the CORS, size limit and error answers that they all share. */
export function createRouter(name: string, { maxBodyKb = 256, refuse = refuseInJson } = {}) {
  return new Hono()
    .basePath(`/${name}`)
    .options('*', cors({ origin: '*', maxAge: 7200 }))
    .use(allowAnyOrigin)
    .use(
      bodyLimit({
        maxSize: maxBodyKb * 1024,
        onError: async (c) => {
          // A gateway that is still sending the body would drop the connection instead of the answer.
          await c.req.raw.body?.pipeTo(new WritableStream()).catch(() => {});
          throw new Refusal(413, 'too_large', `The body is over ${maxBodyKb} KB.`);
        },
      }),
    )
    .notFound((c) => refuse(c, new Refusal(404, 'not_found', 'There is nothing at this address.')))
    .onError((error, c) => {
      if (error instanceof Refusal) return refuse(c, error);
      console.error(error);
      return refuse(c, new Refusal(500, 'server_error', 'Something went wrong. Please try again.'));
    });
}

export function validate<T>(schema: z.ZodType<T>, value: unknown): T {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new Refusal(400, 'invalid', z.prettifyError(parsed.error));
  return parsed.data;
}

export async function readJson<T>(c: Context, schema: z.ZodType<T>): Promise<T> {
  const body = await c.req.json<unknown>().catch(() => {
    throw new Refusal(400, 'invalid', 'The body is not JSON.');
  });
  return validate(schema, body);
}
