import type { Context } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import { z } from 'zod';
import { callAsService } from '../_shared/database.ts';
import { createRouter, Refusal, validate } from '../_shared/http.ts';
import type { FaultCode } from '../_shared/rules/faults.ts';
import type { Design } from '../_shared/rules/pass-face.ts';
import { customUrl, projectUrl, publicUrl, wallets } from '../_shared/settings.ts';
import { passSigner } from '../_shared/wallet/apple-certificate.ts';
import { WalletBusy } from '../_shared/wallet/google-calls.ts';
import { googleSaveLink } from '../_shared/wallet/google-pass.ts';
import { passSchema, type Wallet } from '../_shared/wallet/pass.ts';
import { openPass, sendApplePass } from '../_shared/wallet/serve.ts';
import { type Browser, browserOf, sourceOf } from './browser.ts';
import { enrolPage, explanationPage, pageSchema } from './page.ts';
import { plainDirections } from './plain-text.ts';

const LONGEST_COOKIE_S = 400 * 24 * 3600;
const WORTH_RETRYING: FaultCode[] = ['server_error', 'too_many_cards', 'wallet_busy'];
const tap = z.object({ wallet: z.enum(['apple', 'google']), visitor: z.uuid() });

// Supabase's shared domain sends HTML as plain text.
const onSharedDomain = (c: Context) =>
  [projectUrl, c.req.url].some((url) => new URL(url).hostname.endsWith('.supabase.co'));
const hasOwnDomain = customUrl !== '' && !customUrl.endsWith('.supabase.co');
// A function is not told which domain it was called on, so the custom domain's addresses carry a mark.
const domainMark = (c: Context) => (hasOwnDomain && c.req.query('page') !== undefined ? '?page' : '');
const servesHtml = (c: Context) => !onSharedDomain(c) || domainMark(c) !== '';

const pathOf = (c: Context) => `/functions/v1/enrol/${encodeURIComponent(c.req.param('token') ?? '')}`;
const cookieVisitor = (c: Context) => tap.shape.visitor.safeParse(getCookie(c, 'visitor')).data;

/** Refuses, before any card is made, when no pass could follow. */
const requireWallet = (wallet: Wallet) => (wallet === 'apple' ? passSigner() : wallets.google.get());

async function pageData(c: Context, visitor_key: string, wallet?: Wallet) {
  const token = c.req.param('token') ?? '';
  const data =
    /^[\w-]{21}$/.test(token) &&
    (await callAsService('enrol_page', pageSchema.nullable(), { token, visitor_key, wallet }));
  if (!data)
    throw new Refusal(404, 'unknown_shop', 'This code does not belong to a shop. Please ask at the counter.');
  return data;
}

/** Answers with a GET that can be repeated, which Chrome on iOS needs for a pass. */
async function giveCard(c: Context, design: Design, wallet: Wallet, visitor: string) {
  await requireWallet(wallet);
  const { serial, secret } = await callAsService(
    'enrol_card',
    passSchema.pick({ serial: true, secret: true }),
    { business: design.id, wallet, visitor_key: visitor, source: sourceOf(c, design.id) },
  );
  return c.redirect(`${pathOf(c)}/${serial}/${secret}${domainMark(c)}`, 303);
}

/** With no page to show, opening the link is the tap. */
function answerWithoutPage(c: Context, design: Design, browser: Browser, visitor: string) {
  // A browser shows what it loaded ahead in place of the real visit, unless that was an error.
  if (browser.early) return c.text('Reload this page to get your card.', 503);
  const wallet =
    tap.shape.wallet.safeParse(c.req.query('wallet')).data ?? (browser.inApp ? undefined : browser.wallet);
  if (wallet && !browser.robot) return giveCard(c, design, wallet, visitor);
  return c.text(plainDirections(design, browser, publicUrl + pathOf(c)));
}

function explain(c: Context, refusal: Refusal) {
  const { status, reason, message } = refusal;
  if (refusal instanceof WalletBusy) c.header('Retry-After', String(refusal.seconds));
  const retry = WORTH_RETRYING.includes(reason);
  if (servesHtml(c)) return c.html(explanationPage(message, retry), status);
  return c.text(retry ? `${message}\n\nReload this page to try again.` : message, status);
}

function googleRefused(error: unknown): never {
  if (error instanceof Refusal) throw error;
  console.error(error);
  throw new Refusal(
    502,
    'server_error',
    'Google Wallet could not take your card, so it is not in your wallet yet.',
  );
}

const app = createRouter('enrol', { refuse: explain })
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
    const browser = browserOf(c);
    const visitor = cookieVisitor(c) ?? crypto.randomUUID();
    const data = await pageData(c, visitor, browser.wallet);
    // A poster printed before the shop had its own domain still leads to the page. A browser that got
    // its card here stays, since its cookie would not follow.
    if (!servesHtml(c) && hasOwnDomain && !data.card) return c.redirect(`${customUrl}${pathOf(c)}?page`);

    setCookie(c, 'visitor', visitor, {
      path: pathOf(c),
      maxAge: LONGEST_COOKIE_S,
      httpOnly: true,
      sameSite: 'Lax',
      secure: publicUrl.startsWith('https:'),
    });
    if (!servesHtml(c)) return answerWithoutPage(c, data.design, browser, visitor);
    if (browser.wallet) await requireWallet(browser.wallet);
    return c.html(enrolPage(data, browser, visitor));
  })
  .post('/:token', async (c) => {
    const form = validate(tap, Object.fromEntries(new URLSearchParams(await c.req.text())));
    // The form's copy serves a browser that keeps no cookies.
    const visitor = cookieVisitor(c) ?? form.visitor;
    return giveCard(c, (await pageData(c, visitor)).design, form.wallet, visitor);
  })
  .get('/:token/:serial/:secret', async (c) => {
    const pass = await openPass(c.req.param('serial'), c.req.param('secret'));
    if (!pass.card)
      throw new Refusal(
        410,
        'card_removed',
        'This card is no longer valid. Scan the code at the counter for a new one.',
      );
    if (pass.platform === 'apple') return sendApplePass(c, pass);
    return c.redirect(await googleSaveLink(pass, pass.card).catch(googleRefused), 303);
  });

Deno.serve(app.fetch);
