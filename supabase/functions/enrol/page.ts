import { html, raw } from 'hono/html';
import { type Design, offerText } from '../_shared/rules/pass-face.ts';
import { pictureAddress } from '../_shared/rules/pictures.ts';
import { stripSvg } from '../_shared/rules/strip.ts';
import type { Wallet } from '../_shared/wallet/pass.ts';

const WALLET_NAMES = { apple: 'Apple Wallet', google: 'Google Wallet' };

const STYLE = `
:root { color-scheme: light dark; --page: #f4efe6; --text: #191c1f; --soft: #565d68; --line: #0000002b }
@media (prefers-color-scheme: dark) { :root { --page: #000; --text: #fff; --soft: #a3a9af; --line: #ffffff1f } }
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
main, form { display: flex; flex-direction: column; gap: 16px }
main { max-width: 460px; min-height: 90vh; margin: auto; padding: 24px; justify-content: center; text-align: center }
form { position: sticky; bottom: 12px }
h1 { font-size: 26px; font-weight: 800; line-height: 1.2 }
section { display: grid; gap: 12px; padding: 28px 8px; border: 1px solid var(--line); border-radius: 24px }
img { margin: auto; border-radius: 16px }
strong { display: block; font-size: 22px }
button { min-height: 56px; padding: 12px; border: 0; border-radius: 16px; background: #00b67a; color: #191c1f; font: 700 17px system-ui, sans-serif }
button:active { opacity: 0.7 }
main > p { color: var(--soft); font-size: 14px }`;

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

export const explanationPage = (text: string) =>
  page(
    'No card just now',
    html`<h1>No card just now</h1>
      <div>${text}</div>`,
  );

export function enrolPage(design: Design, wallets: Wallet[], visitor: string) {
  const { name, color_bg, color_fg, logo_url, stamp_image_url } = design;
  const strip = stripSvg(
    design,
    design.stamp_goal,
    stamp_image_url ? pictureAddress('', stamp_image_url) : undefined,
  );
  const browser = wallets.includes('apple') ? 'Safari' : 'Chrome';
  return page(
    `${name} stamp card`,
    html`<section style="background: ${color_bg}; color: ${color_fg}">
        ${logo_url && html`<img src="${pictureAddress('', logo_url)}" width="80" height="80" alt="" />`}
        <h1>${name}</h1>
        <div aria-hidden="true">${raw(strip)}</div>
        <p>${offerText(design)} <strong>${design.reward_text}</strong></p>
      </section>
      <form method="post">
        <input type="hidden" name="visitor" value="${visitor}" />
        ${wallets.map(
          (wallet) =>
            html`<button name="wallet" value="${wallet}">
              Add to ${wallets.length > 1 ? WALLET_NAMES[wallet] : 'wallet'}
            </button>`,
        )}
      </form>
      <p>No app and no sign-up. Show the card at the counter to collect stamps.</p>
      <p>
        ${wallets.length > 1 ? 'Open this page on your phone.' : `Nothing happens? Open in ${browser}.`}
      </p>`,
  );
}
