import { decodeQr } from '../helpers/pictures';
import { textOf } from '../helpers/support';
import { expect } from './fixtures';

export const words = (app) => app.field('What happened? (optional)');

/** Taps the chat button, which needs no scrolling, and gives the text in its link. */
export async function chatMessage(app) {
  app.chatLinks.length = 0;
  await expect(app.button('Open WhatsApp')).toBeInViewport({ ratio: 1 });
  await expect(app.text('Checking…')).toBeHidden();
  await app.doubleTap(app.button('Open WhatsApp'));
  await expect(app.text('Send your message in WhatsApp')).toBeInViewport();
  await expect.poll(() => app.chatLinks).toEqual([expect.stringContaining('phone=12025550142')]);
  return textOf(app.chatLinks[0]);
}

/** Reads "Continue on my phone" from a picture of the screen. */
export async function qrMessage(app) {
  let link;
  await app.button('Continue on my phone').click();
  await expect.poll(async () => (link = decodeQr(await app.page.screenshot()))).toBeTruthy();
  await app.tapAndClose('Close');
  return textOf(link);
}
