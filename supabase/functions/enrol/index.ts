import type { Context } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import { isbot } from 'isbot';
import { z } from 'zod';
import { callAsService } from '../_shared/database.ts';
import { createRouter, Refusal, validate } from '../_shared/http.ts';
import { type Design, designSchema } from '../_shared/rules/pass-face.ts';
import { customUrl, projectUrl, publicUrl, wallets } from '../_shared/settings.ts';
import { googleWallet } from '../_shared/wallet/google-pass.ts';
import { passSchema, type Wallet } from '../_shared/wallet/pass.ts';
import { openPass, sendApplePass } from '../_shared/wallet/serve.ts';
import { enrolPage, explanationPage } from './page.ts';

const LONGEST_COOKIE_S = 400 * 24 * 3600;
const tap = z.object({ wallet: z.enum(['apple', 'google']), visitor: z.uuid() });

// Supabase's shared domain sends HTML as plain text.
const onSharedDomain = (c: Context) =>
  [projectUrl, c.req.url].some((url) => new URL(url).hostname.endsWith('.supabase.co'));
const hasOwnDomain = customUrl !== '' && !customUrl.endsWith('.supabase.co');
const servesHtml = (c: Context) => !onSharedDomain(c) || (hasOwnDomain && c.req.query('page') !== undefined);

const pathOf = (c: Context) => `/functions/v1/enrol/${c.req.param('token')}`;
const cookieVisitor = (c: Context) => tap.shape.visitor.safeParse(getCookie(c, 'visitor')).data;

function walletOf(c: Context): Wallet | undefined {
  const agent = c.req.header('User-Agent') ?? '';
  if (/iPhone|iPod/.test(agent)) return 'apple';
  return /Android/.test(agent) ? 'google' : undefined;
}

const isPreview = (c: Context) =>
  c.req.raw.method !== 'GET' ||
  isbot(c.req.header('User-Agent')) ||
  ['Sec-Purpose', 'Purpose', 'X-Purpose'].some((name) => c.req.header(name));

async function designOf(c: Context) {
  const token = c.req.param('token') ?? '';
  const design =
    /^[\w-]{21}$/.test(token) && (await callAsService('enrol_design', designSchema.nullable(), { token }));
  if (!design)
    throw new Refusal(404, 'unknown_shop', 'This code does not belong to a shop. Please ask at the counter.');
  return design;
}

/** Answers with a GET that can be repeated, which Chrome on iOS needs for a pass. */
async function giveCard(c: Context, design: Design, wallet: Wallet, visitor: string) {
  wallets[wallet].get();
  const { serial, secret } = await callAsService(
    'enrol_card',
    passSchema.pick({ serial: true, secret: true }),
    {
      business: design.id,
      wallet,
      visitor_key: visitor,
    },
  );
  return c.redirect(`${pathOf(c)}/${serial}/${secret}`, 303);
}

const app = createRouter('enrol', {
  refuse: (c, { status, message }) =>
    servesHtml(c) ? c.html(explanationPage(message), status) : c.text(message, status),
})
  .use(async (c, next) => {
    c.header('Cache-Control', 'no-store');
    c.header('Referrer-Policy', 'no-referrer');
    c.header(
      'Content-Security-Policy',
      "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'",
    );
    await next();
  })
  .get('/:token', async (c) => {
    const design = await designOf(c);
    // A poster printed before the shop had its own domain still leads to the page.
    if (!servesHtml(c) && hasOwnDomain) return c.redirect(`${customUrl}${pathOf(c)}?page`);

    const wallet = walletOf(c);
    const visitor = cookieVisitor(c) ?? crypto.randomUUID();
    const secure = publicUrl.startsWith('https:');
    setCookie(c, 'visitor', visitor, {
      path: pathOf(c),
      maxAge: LONGEST_COOKIE_S,
      httpOnly: true,
      sameSite: 'Lax',
      secure,
    });

    if (!servesHtml(c)) {
      if (wallet && !isPreview(c)) return giveCard(c, design, wallet, visitor);
      return c.text(
        `Open this link on an iPhone or an Android phone to add the stamp card of ${design.name} to your wallet.`,
      );
    }
    if (wallet) wallets[wallet].get();
    return c.html(enrolPage(design, wallet ? [wallet] : tap.shape.wallet.options, visitor));
  })
  .post('/:token', async (c) => {
    const design = await designOf(c);
    const { wallet, visitor } = validate(tap, Object.fromEntries(new URLSearchParams(await c.req.text())));
    // The form's copy serves a browser that keeps no cookies.
    return giveCard(c, design, wallet, cookieVisitor(c) ?? visitor);
  })
  .get('/:token/:serial/:secret', async (c) => {
    const pass = await openPass(c.req.param('serial'), c.req.param('secret'));
    if (!pass.card) throw new Refusal(410, 'card_removed', 'This card is no longer valid.');
    if (pass.platform === 'apple') return sendApplePass(c, pass);
    return c.redirect(await googleWallet().saveLink(pass.serial, pass.card), 303);
  });

Deno.serve(app.fetch);
