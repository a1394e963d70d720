import { simulate } from '../simulation/simulate';

test('on a bad day, four tills lose nothing, double nothing and raise no false alarm', async () => {
  const result = await simulate({ actions: 3000, seed: 1 });
  expect(result).toMatchObject({ actions: 3000, lost: 0, doubled: 0, violations: [] });
  expect(Object.keys(result.seen)).toEqual(
    expect.arrayContaining([
      ...['kills', 'lost_reply', 'late', 'login_page', 'failed_writes', 'clock_jumps', 'sleeps'],
      ...[
        'offers',
        'corrections',
        'moves',
        'removals',
        'goal_changes',
        'restores',
        'given_again_with_redeem',
      ],
      ...['no_reward', 'offer_used', 'taken_back', 'goal_raised'].map((reason) => `server_said_${reason}`),
    ]),
  );
});

test('without deduplication the simulation finds doubled stamps', async () => {
  expect((await simulate({ actions: 300, seed: 1, sabotage: 'dedupe' })).doubled).toBeGreaterThan(0);
});

test('without the write before the confirmation it finds lost ones', async () => {
  expect((await simulate({ actions: 600, seed: 1, sabotage: 'write' })).lost).toBeGreaterThan(0);
});

test("without the cursor's tag it finds tills that a restore has left wrong", async () => {
  const { violations } = await simulate({ actions: 1000, seed: 1, sabotage: 'cursor_tag' });
  expect(violations.join()).toMatch(/A till (differs|holds other cards)/);
});

test('without what travels beside the actions it finds wrong dates', async () => {
  const { violations } = await simulate({ actions: 600, seed: 1, sabotage: 'context' });
  expect(violations.join()).toContain('has a date that cannot be');
});
