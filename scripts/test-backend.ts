import { writeFileSync } from 'node:fs';
import { startBackend } from '../dev/backend';
import { PORTS } from '../dev/ports';

/** An empty backend on ports of its own. Test helpers find it through the file written here. */
export async function startTestBackend(name = 'test', port = PORTS.test, prepare?: (copy: string) => void) {
  const backend = await startBackend({ name, port, reset: true, prepare });
  process.env.STAMPFINCH_BACKEND = `.local/${name}/backend.json`;
  writeFileSync(process.env.STAMPFINCH_BACKEND, JSON.stringify(backend.address));
  return backend;
}
