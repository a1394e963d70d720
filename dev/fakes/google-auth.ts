import { createPublicKey } from 'node:crypto';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { jwtVerify } from 'jose';
import type { Keys } from '../keys';

export const verifyAsGoogle = (keys: Keys, jwt: string) =>
  jwtVerify(jwt, createPublicKey(keys.GOOGLE_SERVICE_KEY), {
    issuer: keys.GOOGLE_SERVICE_EMAIL,
    requiredClaims: ['iat', 'aud'],
  });

/** The token that it gives is the last word of the scope that was asked for. */
export const googleTokens = (keys: Keys) =>
  new Hono().post('/', async (c) => {
    const { payload } = await verifyAsGoogle(
      keys,
      new URLSearchParams(await c.req.text()).get('assertion') ?? '',
    );
    return c.json({
      access_token: String(payload.scope).split('/').pop(),
      expires_in: 3599,
      token_type: 'Bearer',
    });
  });

export const needsScope = (scope: string) => bearerAuth({ token: scope });
