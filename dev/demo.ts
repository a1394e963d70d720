import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import escape from 'lodash/escape';
import QRCode from 'qrcode';
import type { Tables } from '../types/database';
import type { connect } from './accounts';

const password = 'stampfinch';
export const DEMO_LOGINS = {
  owner: { email: 'owner@stampfinch.test', password },
  staff: { email: 'staff@stampfinch.test', password },
};

const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

export const DEMO_CARDS = [
  { stamps: 0 },
  { stamps: 3, display_name: 'Anna', last_visit_at: daysAgo(2) },
  { stamps: 9, display_name: 'José', last_visit_at: daysAgo(1) },
  { stamps: 6, rewards_open: 1, display_name: 'Mei', last_visit_at: daysAgo(5) },
];

/** Makes the demo café unless it is there, and gives the address of a page with its QR codes. */
export async function loadDemo(
  { sql, openShop, hire, addCard }: ReturnType<typeof connect>,
  publicUrl: string,
) {
  const { owner, staff } = DEMO_LOGINS;
  const find = () =>
    sql<Tables<'businesses'>>(
      'select b.* from businesses b join auth.users u on u.id = b.owner_id where u.email = $1',
      owner.email,
    );

  if (!(await find()).length) {
    await sql('delete from auth.users where email in ($1, $2)', owner.email, staff.email);
    const cafe = await openShop(owner, {
      name: 'Corner Café',
      type: 'cafe',
      time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
    await hire(cafe, staff, 'Front till');
    for (const card of DEMO_CARDS) await addCard(cafe, card);
  }

  const shop = (await find())[0]!;
  const enrolment = `${publicUrl}/functions/v1/enrol/${shop.enrol_token}`;
  const cards = await sql<Tables<'cards'>>(
    'select * from cards where business_id = $1 order by created_at limit 20',
    shop.id,
  );
  const figures = await Promise.all(
    cards.map(async ({ serial, code, display_name, stamps, rewards_open }) => {
      const caption = `${code} ${escape(display_name ?? '')}: ${stamps} stamps, ${rewards_open} open`;
      return `<figure style="margin: 15vh auto; width: 280px">${await QRCode.toString(serial, { type: 'svg' })}${caption}</figure>`;
    }),
  );
  const page = '.local/demo-cards.html';
  writeFileSync(page, `<!doctype html><meta charset="utf-8"><title>Demo cards</title>${figures.join('')}`);
  return { enrolment, cardsPage: pathToFileURL(page).href };
}
