import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import escape from 'lodash/escape';
import QRCode from 'qrcode';
import type { Tables } from '../../types/database';
import type { Local } from '../accounts';

const PAGE = '.local/demo-cards.html';

/** Writes a page of the shop's cards to hold before a camera, and gives its address. */
export async function writeCardsPage({ sql }: Local, shop: string) {
  const cards = await sql<Tables<'cards'>>(
    'select * from cards where business_id = $1 and not deleted order by rewards_open desc, stamps desc limit 40',
    shop,
  );
  const figures = await Promise.all(
    cards.map(async ({ serial, code, display_name, stamps, rewards_open }) => {
      const caption = `${code} ${escape(display_name ?? '')}: ${stamps} stamps, ${rewards_open} open`;
      return `<figure style="margin: 15vh auto; width: 280px">${await QRCode.toString(serial, { type: 'svg' })}${caption}</figure>`;
    }),
  );
  writeFileSync(PAGE, `<!doctype html><meta charset="utf-8"><title>Demo cards</title>${figures.join('')}`);
  return pathToFileURL(PAGE).href;
}
