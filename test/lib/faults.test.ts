import { readdirSync, readFileSync } from 'node:fs';
import { FAULT_CODES } from '@rules/faults';

test('every reason that SQL refuses with is in the list of fault codes', () => {
  const sql = readdirSync('supabase/schemas').map((file) => readFileSync(`supabase/schemas/${file}`, 'utf8'));
  const reasons = [...sql.join().matchAll(/(?:refuse\(\s*|reason := )'(\w+)'/g)].map(([, reason]) => reason);
  expect(reasons).toEqual(expect.arrayContaining(['revoked', 'no_reward']));
  expect(reasons.filter((reason) => !FAULT_CODES.includes(reason))).toEqual([]);
});
