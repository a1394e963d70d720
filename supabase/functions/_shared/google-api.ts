import { importPKCS8, type JWTPayload, SignJWT } from 'jose';
import { z } from 'zod';
import { remember } from './remember.ts';
import { addresses, outsideTimeout } from './settings.ts';

interface ServiceAccount {
  email: string;
  key: string;
}

export const signAsGoogle = async ({ email, key }: ServiceAccount, claims: JWTPayload) =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setIssuedAt()
    .sign(await importPKCS8(key, 'RS256'));

// A token lasts an hour.
const tokens = remember<string>({ maxSize: 2, maxAge: 50 * 60_000 });

async function fetchToken(account: ServiceAccount, scope: string) {
  const assertion = await signAsGoogle(account, {
    scope: `https://www.googleapis.com/auth/${scope}`,
    aud: addresses.googleToken,
    exp: Math.floor(Date.now() / 1000) + 600,
  });
  const response = await fetch(addresses.googleToken, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: outsideTimeout(),
  });
  if (!response.ok) throw new Error(`Google refused the service account: ${await response.text()}`);
  return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
}

export class GoogleError extends Error {
  readonly status: number;
  /** In seconds. */
  readonly retryAfter?: number;

  constructor({ status, headers }: Response, body: string) {
    super(`Google answered ${status}: ${body}`);
    this.status = status;
    this.retryAfter = z.coerce.number().int().positive().safeParse(headers.get('Retry-After')).data;
  }
}

/** For `catch`: lets answers with these statuses pass as undefined. */
export const unless =
  (...statuses: number[]) =>
  (error: unknown) => {
    if (error instanceof GoogleError && statuses.includes(error.status)) return undefined;
    throw error;
  };

export async function callGoogle(
  account: ServiceAccount,
  scope: string,
  method: string,
  url: string,
  body?: object,
) {
  const token = await tokens(scope, () => fetchToken(account, scope));
  const response = await fetch(url, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
    signal: outsideTimeout(),
  });
  const text = await response.text();
  if (!response.ok) throw new GoogleError(response, text);
  return JSON.parse(text || '{}') as object;
}
