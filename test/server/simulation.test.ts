import { simulate } from '../simulation/simulate';

test('on a bad day, four tills lose nothing and double nothing', async () => {
  const result = await simulate({ actions: 3000, seed: 1 });
  expect(result).toMatchObject({ actions: 3000, lost: 0, doubled: 0, violations: [] });
  expect(Object.keys(result.seen)).toEqual(
    expect.arrayContaining(['kills', 'lost_reply', 'late', 'login_page', 'server_said_no_reward']),
  );
});

test('without deduplication the simulation finds doubled stamps', async () => {
  expect((await simulate({ actions: 300, seed: 1, sabotage: 'dedupe' })).doubled).toBeGreaterThan(0);
});

test('without the write before the confirmation it finds lost ones', async () => {
  expect((await simulate({ actions: 600, seed: 1, sabotage: 'write' })).lost).toBeGreaterThan(0);
});
