/** Stands at the far end of PassPush, in place of Apple's push service and the Google Wallet API. */
import Ajv from 'ajv';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { createGenerator } from 'ts-json-schema-generator';
import type { Keys } from '../keys';
import { needsScope, verifyAsGoogle } from './google-auth';
import { googleLimits, type Resource } from './google-limits';

export const applePush = (keys: Keys) =>
  new Hono().post('/3/device/:token', async (c) => {
    if (c.req.header('apns-topic') !== keys.APPLE_PASS_TYPE_ID) return c.json({ reason: 'BadTopic' }, 400);
    return (await c.req.text()) === '{}' ? c.body(null, 200) : c.json({ reason: 'PayloadEmpty' }, 400);
  });

/** Google's published schema, from the types that it generates out of its discovery document. */
function publishedSchema() {
  const generator = createGenerator({
    path: require.resolve('@googleapis/walletobjects/build/v1.d.ts'),
    skipTypeCheck: true,
    jsDoc: 'none',
  });
  const ajv = new Ajv({ allowUnionTypes: true });
  const checker = (name: string, required: string[]) => {
    const valid = ajv.compile({
      ...generator.createSchema(`walletobjects_v1.Schema$${name}`),
      type: 'object',
      required,
    });
    return (body: unknown) => {
      if (!valid(body)) throw new HTTPException(400, { message: ajv.errorsText(valid.errors) });
    };
  };
  return {
    loyaltyClass: checker('LoyaltyClass', ['id', 'issuerName', 'programName', 'programLogo', 'reviewStatus']),
    loyaltyObject: checker('LoyaltyObject', ['id', 'classId', 'state']),
    addMessage: checker('AddMessageRequest', ['message']),
  };
}

export function googleWallet(keys: Keys) {
  const schema = publishedSchema();
  const limits = googleLimits();
  const resources = new Map<string, Resource>();
  const KIND = '/walletobjects/v1/:kind{loyalty(?:Class|Object)}';

  function find(id = '') {
    if (!resources.has(id)) throw new HTTPException(404, { message: `No resource ${id}` });
    return resources.get(id)!;
  }

  function keep(kind: string, resource: Resource) {
    schema[kind as keyof typeof schema](resource);
    if (!/^\d+\.[\w.-]+$/.test(resource.id)) throw new HTTPException(400);
    limits.checkContent(resource);
    if (resource.classId) find(resource.classId);
    resources.set(resource.id, resource);
    return Response.json(resource);
  }

  return (
    new Hono()
      .get('/save/:jwt', async (c) => {
        const { payload } = await verifyAsGoogle(keys, c.req.param('jwt'));
        if (payload.aud !== 'google' || payload.typ !== 'savetowallet') throw new HTTPException(400);
        const object = find((payload.payload as { loyaltyObjects: Resource[] }).loyaltyObjects[0]?.id);
        return c.json({ object, class: find(object.classId ?? '') });
      })
      // These two are for tests, and no part of Google's API.
      .post('/copies/:id', async (c) => {
        for (const id of await c.req.json<string[]>()) resources.set(id, { ...find(c.req.param('id')), id });
        return c.json(resources.size);
      })
      .delete('/broken-limits', (c) => c.json(limits.broken.splice(0)))
      .use(needsScope('wallet_object.issuer'), limits.checkRate)
      .post(KIND, async (c) => {
        const resource = await c.req.json<Resource>();
        return resources.has(resource.id)
          ? c.text('Already exists', 409)
          : keep(c.req.param('kind'), resource);
      })
      .get(`${KIND}/:id`, (c) => c.json(find(c.req.param('id'))))
      .put(`${KIND}/:id`, async (c) =>
        keep(c.req.param('kind'), { ...(await c.req.json<Resource>()), id: find(c.req.param('id')).id }),
      )
      .patch(`${KIND}/:id`, async (c) =>
        keep(c.req.param('kind'), { ...find(c.req.param('id')), ...(await c.req.json<object>()) }),
      )
      .post(`${KIND}/:id/addMessage`, async (c) => {
        const request = await c.req.json<{ message: { messageType?: string } }>();
        schema.addMessage(request);
        const resource = find(c.req.param('id'));
        if (request.message.messageType === 'TEXT_AND_NOTIFY') limits.countNotification(resource.id);
        return keep(c.req.param('kind'), {
          ...resource,
          messages: [...(resource.messages ?? []), request.message],
        });
      })
  );
}
