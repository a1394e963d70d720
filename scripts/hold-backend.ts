/** Keeps the test backend running, so that single test files can be run against it again and again. */
import { startTestBackend } from './test-backend';

void startTestBackend().then(({ address, stop }) => {
  console.log(`The test backend is at ${address.url}. Ctrl+C stops it.`);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void stop().finally(() => process.exit()));
  setInterval(() => {}, 60_000);
});
