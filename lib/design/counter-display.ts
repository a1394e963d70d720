import escape from 'lodash/escape';
import QRCode from 'qrcode';
import { type Design, offerText } from '@rules/pass-face';
import { readableInk } from './ink';

/** In points. */
export const A6 = { width: 298, height: 420 };

export const INVITATION = {
  title: 'Scan for your stamp card',
  text: 'For Apple Wallet and Google Wallet. No app needed.',
};

export const hasLongName = ({ name }: Design) => name.length > 20;

/**
 * One A6 page. Sizes are shares of its width, since each platform's printer has its own idea of a pixel.
 * `main` repeats the colour because Safari leaves out the page's own, which would put light text on white paper.
 */
export async function counterDisplayHtml(design: Design, url: string, logoUrl: string | null) {
  const qr = await QRCode.toString(url, { type: 'svg', margin: 4 });
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(design.name)} counter display</title>
<style>
  @page { size: ${A6.width}pt ${A6.height}pt; margin: 0 }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  html, main { background: ${design.color_bg}; color: ${readableInk(design)} }
  main {
    display: flex; flex-direction: column; align-items: center; justify-content: space-evenly;
    height: 140vw; padding: 4vw 6vw; overflow: hidden; overflow-wrap: anywhere;
    font: 3.2vw/1.2 system-ui, sans-serif; text-align: center;
  }
  img { width: 16vw; height: 16vw; border-radius: 3vw }
  h1 { font-size: ${hasLongName(design) ? 5.6 : 8}vw }
  strong { display: block; margin: 1vw 0; font-size: ${design.reward_text.length > 30 ? 4.2 : 5.4}vw }
  svg { flex: none; width: 52vw; height: 52vw; border-radius: 4vw }
</style>
<main>
${logoUrl ? `<img src="${escape(logoUrl)}" alt="">` : ''}
<h1>${escape(design.name)}</h1>
<p>${offerText(design)} <strong>${escape(design.reward_text)}</strong></p>
${qr}
<p><strong>${INVITATION.title}</strong> ${INVITATION.text}</p>
</main>
</html>`;
}
