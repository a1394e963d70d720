import { RELEASES, storedBy } from '../helpers/releases';
import { expect, test } from './fixtures';

for (const release of RELEASES) {
  test(`a device left by release ${release} opens offline, with its queue, cards and drafts`, async ({
    app,
  }) => {
    app.setNetwork('dead');
    await app.page.goto('/metadata.json');
    await app.page.evaluate((stored) => Object.assign(localStorage, stored), storedBy(release, 'device'));

    await app.page.goto('/');
    await expect(app.row('Offline – 2 pending')).toContainText('Needs attention: 1 scan');
    await app.field('Card code or name').pressSequentially('anna\n');
    await expect(app.meter('2 of 10')).toBeVisible();

    for (const [path, field, draft] of [
      ['/support', 'What happened? (optional)', 'The till is slow'],
      ['/compose', 'Message', 'Half-written'],
      ['/design', 'Reward', 'Two buns'],
    ]) {
      await app.page.goto(path);
      await expect(app.field(field)).toHaveValue(draft);
    }
  });
}
