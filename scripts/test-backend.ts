import { writeFileSync } from 'node:fs';
import once from 'lodash/once';
import { startBackend } from '../dev/backend';
import { PORTS } from '../dev/ports';
import { onInterrupt } from '../dev/run';

/** An empty backend on ports of its own. Test helpers find it through the file written here. */
export async function startTestBackend(name = 'test', port = PORTS.test, prepare?: (copy: string) => void) {
  const backend = await startBackend({ name, port, reset: true, prepare });
  // A stack outlives the process that started it, and in Docker even a reboot.
  onInterrupt(once(() => void backend.stop().finally(() => process.exit(130))));
  process.env.STAMPFINCH_BACKEND = `.local/${name}/backend.json`;
  writeFileSync(process.env.STAMPFINCH_BACKEND, JSON.stringify(backend.address));
  return backend;
}
