import type { Context } from 'hono';
import { callAsService } from '../database.ts';
import { Refusal } from '../http.ts';
import { isSerial } from '../rules/codes.ts';
import { buildApplePass } from './apple-pass.ts';
import { type Pass, passSchema } from './pass.ts';

/** The arguments by which SQL unlocks a pass. */
export function passKey(serial: string, secret: string) {
  if (!isSerial(serial) || !/^\w{16,64}$/.test(secret))
    throw new Refusal(401, 'unauthorized', 'This pass link is not valid.');
  return { pass_serial: serial, pass_secret: secret };
}

export const openPass = (serial: string, secret: string) =>
  callAsService('open_pass', passSchema, passKey(serial, secret));

export async function sendApplePass(c: Context, pass: Pass) {
  const modified = new Date(pass.modified).toUTCString();
  if (c.req.header('If-Modified-Since') === modified) return c.body(null, 304);
  return c.body(await buildApplePass(pass), 200, {
    'Content-Type': 'application/vnd.apple.pkpass',
    'Content-Disposition': 'inline; filename="stamp-card.pkpass"',
    'Last-Modified': modified,
    'Cache-Control': 'no-store',
  });
}
