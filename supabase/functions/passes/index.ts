/** Apple's pass web service. */
import type { Context } from 'hono';
import { z } from 'zod';
import { callAsService } from '../_shared/database.ts';
import { createRouter, readJson, Refusal, validate } from '../_shared/http.ts';
import { wallets } from '../_shared/settings.ts';
import { openPass, passKey, sendApplePass } from '../_shared/wallet/serve.ts';

const REGISTRATIONS = '/v1/devices/:device/registrations/:type';
const plainId = z.string().regex(/^[\w.-]{1,200}$/);
const changedPasses = z.object({
  serialNumbers: z.array(z.string()).nullable(),
  lastUpdated: z.string().nullable(),
});

const deviceOf = (c: Context) => validate(plainId, c.req.param('device'));

function requireOurType(c: Context) {
  if (c.req.param('type') !== wallets.apple.get().passType)
    throw new Refusal(401, 'unauthorized', 'Not our pass type.');
}

function credentials(c: Context) {
  requireOurType(c);
  return [
    c.req.param('serial') ?? '',
    /^ApplePass (.+)$/.exec(c.req.header('Authorization') ?? '')?.[1] ?? '',
  ] as const;
}

const app = createRouter('passes')
  .post(`${REGISTRATIONS}/:serial`, async (c) => {
    const key = passKey(...credentials(c));
    const { pushToken } = await readJson(c, z.object({ pushToken: z.string().regex(/^[\w-]{1,200}$/) }));
    const isNew = await callAsService('register_device', z.boolean(), {
      ...key,
      device: deviceOf(c),
      token: pushToken,
    });
    return c.body(null, isNew ? 201 : 200);
  })
  .delete(`${REGISTRATIONS}/:serial`, async (c) => {
    await callAsService('unregister_device', z.unknown(), {
      ...passKey(...credentials(c)),
      device: deviceOf(c),
    });
    return c.body(null, 200);
  })
  .get(REGISTRATIONS, async (c) => {
    requireOurType(c);
    const tag = c.req.query('passesUpdatedSince')?.replace(/[^\w-]/g, '');
    const changed = await callAsService('changed_passes', changedPasses, {
      device: deviceOf(c),
      tag,
    });
    return changed.serialNumbers ? c.json(changed) : c.body(null, 204);
  })
  .get('/v1/passes/:type/:serial', async (c) => sendApplePass(c, await openPass(...credentials(c))))
  .post('/v1/log', async (c) => {
    const { logs } = await readJson(c, z.object({ logs: z.array(z.string()) }));
    console.warn('Wallet reported:', JSON.stringify(logs).slice(0, 2000));
    return c.body(null, 200);
  });

Deno.serve(app.fetch);
