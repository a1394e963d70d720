/** npm run simulate -- --actions 100000 --seed 7 [--without dedupe|write|cursor_tag|context] */
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { startTestBackend } from '../../scripts/test-backend';
import { PORTS } from '../../dev/ports';
import { exitWith } from '../../dev/plain-error';

const text = { type: 'string' };
const { actions, seed, without } = z
  .object({
    actions: z.coerce.number().int().positive().default(10_000),
    seed: z.string().default('1'),
    without: z.enum(['dedupe', 'write', 'cursor_tag', 'context']).optional(),
  })
  .parse(parseArgs({ options: { actions: text, seed: text, without: text } }).values);

// The engine logs each fault that the simulation brings about.
console.debug = () => {};

async function main() {
  const { stop } = await startTestBackend('simulation', PORTS.simulation);
  // Loaded late, since the helpers connect as they load.
  const { simulate } = await import('./simulate');
  const result = await simulate({ actions, seed, sabotage: without }).finally(stop);

  console.log(result.seen);
  for (const violation of result.violations.slice(0, 5)) console.log(violation);
  console.log(`violations=${result.violations.length}`);
  console.log(`actions=${result.actions} lost=${result.lost} doubled=${result.doubled}`);
  process.exit(result.lost + result.doubled + result.violations.length ? 1 : 0);
}

main().catch(exitWith);
