/** Keeps the test backend running, so that single test files can be run against it again and again. */
import { exitWith } from '../dev/plain-error';
import { startTestBackend } from './test-backend';

startTestBackend().then(
  ({ address }) => console.log(`The test backend is at ${address.url}. Ctrl+C stops it.`),
  exitWith,
);
