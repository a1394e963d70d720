import AxeBuilder from '@axe-core/playwright';
import { addCard, ago, DAY, newId, newShop, newStaff, post } from '../helpers/backend';
import { makePng, uploadPicture } from '../helpers/pictures';
import { expect } from './fixtures';

const VIEWS = {
  narrow: ['light', { width: 320, height: 568 }],
  tablet: ['dark', { width: 1024, height: 768 }],
  dark: ['dark', { width: 390, height: 844 }],
  light: ['light', { width: 390, height: 844 }],
};

const sticksOut = () =>
  [...document.querySelectorAll('[role=button], input, [dir=auto], p, h1')]
    .filter(
      (element) =>
        !element.closest('[aria-hidden=true]') && element.getBoundingClientRect().right > innerWidth + 1,
    )
    .map((element) => element.textContent);

/** Checks the screen as it stands in each view. With SCREENSHOTS set, it also saves them under .local/screens/. */
async function inspect({ page }, name) {
  await page.mouse.move(0, 0);
  for (const [view, [colorScheme, viewport]] of Object.entries(VIEWS)) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    expect.soft(await page.evaluate(sticksOut), `${name} ${view}`).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `.local/screens/${name}-${view}.png`, animations: 'disabled' });
    if (view !== 'narrow' && view !== 'dark') continue;
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '')}`),
        `${name} ${view}`,
      )
      .toEqual([]);
  }
}

export async function openStill(newDevice, options?) {
  const app = await newDevice({ reducedMotion: 'reduce', ...options });
  // Colours would otherwise be measured halfway through their change.
  await app.context.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('* { transition: none !important }');
    document.adoptedStyleSheets = [sheet];
  });
  const look = (name, text) =>
    app
      .text(text)
      .waitFor()
      .then(() => inspect(app, name));
  return { app, look, visit: (path, name, text) => app.page.goto(path).then(() => look(name, text)) };
}

export const CARDS = [
  { stamps: 0 },
  { stamps: 3, display_name: 'Anna', last_visit_at: ago(2 * DAY) },
  { stamps: 9, display_name: 'José', last_visit_at: ago(DAY) },
  { stamps: 6, rewards_open: 1, display_name: 'Mei', last_visit_at: ago(5 * DAY) },
];

/** A busy shop in which every name is as long as it may be. */
export async function longNamedShop() {
  const owner = await newShop({ name: 'Konditorei Wolkenkuckucksheim & Töchter.', stamp_goal: 30 });
  const [logo_url, stamp_image_url] = await Promise.all(
    ['logo', 'stamp'].map(async (kind) => (await uploadPicture(owner, kind, makePng(192))).path),
  );
  const reward_text = 'A slice of Schwarzwälder Kirschtorte and a large filter brew';
  await owner.call('save_design', {
    changes: { logo_url, stamp_image_url, reward_text, color_bg: '#F6CFCB', color_fg: '#4A2C1D' },
    editor: 'a',
    edit: 1,
  });
  for (const card of CARDS) await addCard(owner, card);
  const card = await addCard(owner, {
    display_name: 'Maximiliane Wolfeschlegelsteinhausenbergerdorff-Featherstone',
    stamps: 29,
    rewards_open: 12,
  });
  await newStaff(owner, 'The old tablet behind the cake counter 2');
  for (const card_id of [card.id, undefined])
    await post('messages', owner.token, {
      client_id: newId(),
      text: 'Fresh plum cake today. '.repeat(6),
      card_id,
    });
  return { owner, card };
}
