import { type Context, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';

const MAX_BODY_KB = 64;

/** Thrown anywhere under a handler; answered as `{ reason, message }`. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly reason: string,
    message: string,
  ) {
    super(message);
  }
}

/** A function's router, with the CORS, size limit and error answers that they all share. */
export function door(name: string) {
  return new Hono()
    .basePath(`/${name}`)
    .use(cors({ origin: '*', maxAge: 7200 }))
    .use(
      bodyLimit({
        maxSize: MAX_BODY_KB * 1024,
        onError: () => {
          throw new Refusal(413, 'too_large', `The body is over ${MAX_BODY_KB} KB.`);
        },
      }),
    )
    .notFound((c) => c.json({ reason: 'not_found', message: 'No such path or method.' }, 404))
    .onError((error, c) => {
      if (error instanceof Refusal) {
        return c.json({ reason: error.reason, message: error.message || undefined }, error.status);
      }
      console.error(error);
      return c.json({ reason: 'server_error', message: 'Something went wrong. Try again.' }, 500);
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
