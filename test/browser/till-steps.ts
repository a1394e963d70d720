import { WARM_UP_MS } from '../../lib/scan/sightings';
import { addCard } from '../helpers/backend';

/** Cards by their holders' names, added in order. */
export async function namedCards(owner, states) {
  const cards = [];
  for (const [display_name, state] of Object.entries(states))
    cards.push(await addCard(owner, { display_name, ...state }));
  return cards;
}

export const sheetOf = (app) => app.page.getByRole('dialog');

export const told = (app, text) => app.page.getByRole('alert').filter({ hasText: text });

export async function switchStampOnScan(app) {
  await app.button('Scan options').click();
  await app.page.getByRole('switch', { name: 'Stamp on scan' }).click();
  await app.button('Back').click();
  await app.page.waitForFunction('cameraIsOn()');
  await app.page.waitForTimeout(WARM_UP_MS + 200);
}

/** Holds every request until the result is called. */
export function holdRequests(app) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  app.setNetwork((route) => released.then(() => route.continue()));
  return release;
}
