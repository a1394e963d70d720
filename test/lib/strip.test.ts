import { TICKET } from '@rules/reward-ticket';
import { circlesOf, layOutStamps, progressText, stampsSvg, STRIP } from '@rules/strip';

const design = { stamp_goal: 5, stamp_icon: 'coffee', color_bg: '#0D2E2A', color_fg: '#F4EFE6' };
const circles = (card) => stampsSvg(design, card).match(/(?<=href="#strip-)o(n|ff)/g);

test('a card over a lowered goal shows every stamp', () => {
  expect(progressText(11, 5)).toBe('11 of 5');
  expect(circles({ stamps: 11, rewards_open: 0 })).toEqual(Array(11).fill('on'));
  expect(circles({ stamps: 5, rewards_open: 0 })).toEqual(Array(5).fill('on'));
});

test('a waiting reward leaves room for the stamps of every goal under its ticket', () => {
  expect(circles({ stamps: 2, rewards_open: 1 })).toEqual(['on', 'on', 'off', 'off', 'off']);
  for (let goal = 1; goal <= 30; goal++) {
    const clear = circlesOf(goal, { stamps: 0, rewards_open: 1 }).filter(
      ({ y, r }) => r > 9 && y - r > STRIP.margin + TICKET.height && y + r < STRIP.height,
    );
    expect(clear).toHaveLength(goal);
  }
});

test('ten stamps stay two even rows in a taller picture', () => {
  expect(new Set(layOutStamps(10, { ...STRIP, height: 280 }).map(({ y }) => y)).size).toBe(2);
});
