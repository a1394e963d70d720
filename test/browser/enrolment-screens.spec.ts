import { AGENTS, posterUrl } from '../helpers/phone';
import { test } from './fixtures';
import { longNamedShop, openStill } from './review';

test('the enrolment page', async ({ newDevice }) => {
  const { visit } = await openStill(newDevice, { userAgent: AGENTS.apple });
  const { owner } = await longNamedShop();
  await visit(posterUrl(owner), 'enrol', 'Add to wallet');
  await visit(`${posterUrl(owner)}x`, 'enrol-unknown', 'does not belong to a shop');
});
