import { html, raw } from 'hono/html';
import { z } from 'zod';
import { describeCard, designSchema, NEW_PHONE, offerText } from '../_shared/rules/pass-face.ts';
import { pictureAddress } from '../_shared/rules/pictures.ts';
import { EMPTY_CARD, stampsSvg } from '../_shared/rules/strip.ts';
import type { Wallet } from '../_shared/wallet/pass.ts';
import { type Browser, leaveAppAdvice, OWN_BROWSERS } from './browser.ts';

export const pageSchema = z.object({
  design: designSchema,
  /** The card that this browser was given before. */
  card: z.object({ code: z.string(), stamps: z.int(), rewards_open: z.int() }).nullable(),
  /** The files in the `badges` bucket. */
  badges: z.array(z.string()),
});
type PageData = z.infer<typeof pageSchema>;

const WALLET_NAMES = { apple: 'Apple Wallet', google: 'Google Wallet' };

const STYLE = `
:root { color-scheme: light dark; --page: #f4efe6; --text: #191c1f; --soft: #565d68; --line: #0000002b }
@media (prefers-color-scheme: dark) { :root { --page: #000; --text: #fff; --soft: #a3a9af; --line: #ffffff1f } }
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
main, form { display: flex; flex-direction: column; gap: 16px }
main { max-width: 460px; min-height: 90vh; margin: auto; padding: 24px; justify-content: center; text-align: center }
form { position: sticky; bottom: 0; margin: -12px; padding: 12px; background: var(--page) }
h1 { font-size: 26px; font-weight: 800; line-height: 1.2 }
section { display: grid; gap: 12px; padding: 28px 8px; border: 1px solid var(--line); border-radius: 24px }
section img { margin: auto; border-radius: 16px }
section strong { display: block; font-size: 22px }
.action { display: grid; place-items: center; min-height: 56px; padding: 12px; border: 0; border-radius: 16px; background: #00b67a; color: #191c1f; font: 700 17px system-ui, sans-serif; text-decoration: none }
.badge { display: flex; align-self: center; padding: 0; border: 0; background: none }
.action, .badge, summary { cursor: pointer }
:is(.action, .badge, summary):active { opacity: 0.7 }
.notice { padding: 12px 16px; border: 1px solid #ff950066; border-radius: 16px; background: #ff95001a }
.hint, details { color: var(--soft); font-size: 14px }
summary { padding: 12px; color: var(--text); font-weight: 600 }`;

const page = (title: string, body: unknown) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;

/** Trying again opens the same address: the same card's pass, or after a refused tap the shop's page. */
export const explanationPage = (text: string, retry: boolean) =>
  page(
    'No card just now',
    html`<h1>No card just now</h1>
      <div>${text}</div>
      ${retry && html`<a class="action" href="">Try again</a>`}`,
  );

function cardPicture({ design, card }: PageData) {
  const { name, color_bg, color_fg, logo_url, stamp_image_url } = design;
  const image = stamp_image_url ? pictureAddress('', stamp_image_url) : undefined;
  return html`<section style="background: ${color_bg}; color: ${color_fg}">
    ${logo_url && html`<img src="${pictureAddress('', logo_url)}" width="80" height="80" alt="" />`}
    <h1>${name}</h1>
    <div aria-hidden="true">${raw(stampsSvg(design, card ?? EMPTY_CARD, { image }))}</div>
    <p>${offerText(design)} <strong>${design.reward_text}</strong></p>
  </section>`;
}

/** The wallet's own badge once the operator has supplied it, and until then a button that imitates neither. */
function addButton(wallet: Wallet, badges: string[], label = `Add to ${WALLET_NAMES[wallet]}`) {
  const file = `${wallet}.svg`;
  return badges.includes(file)
    ? html`<button name="wallet" value="${wallet}" class="badge">
        <img src="${pictureAddress('', file, 'badges')}" height="52" alt="Add to ${WALLET_NAMES[wallet]}" />
      </button>`
    : html`<button name="wallet" value="${wallet}" class="action">${label}</button>`;
}

export function enrolPage(data: PageData, { wallet, inApp }: Browser, visitor: string) {
  const { design, card, badges } = data;
  return page(
    `${design.name} stamp card`,
    html`${wallet && inApp && html`<p class="notice">${leaveAppAdvice(wallet)}</p>`} ${cardPicture(data)}
      ${card && html`<p><strong>Your card ${card.code} has ${describeCard(design, card)}.</strong></p>`}
      <form method="post">
        <input type="hidden" name="visitor" value="${visitor}" />
        ${wallet ? addButton(wallet, badges, 'Add to wallet') : [addButton('apple', badges), addButton('google', badges)]}
      </form>
      <p class="hint">
        ${card ? 'Adding it again keeps your stamps.' : 'No app and no sign-up.'} Show the card at the counter
        to collect stamps.
      </p>
      <p class="hint">
        ${wallet ? `Nothing happens? Open in ${OWN_BROWSERS[wallet]}.` : 'Not on your phone? Open this page there.'}
      </p>
      <details>
        <summary>${NEW_PHONE.label}</summary>
        ${NEW_PHONE.value}
      </details>`,
  );
}
