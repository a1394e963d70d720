import { pool } from '../helpers/backend';
import { askFakes } from '../helpers/fakes';
import { freshFetch } from '../helpers/fresh-fetch';

globalThis.fetch = freshFetch;

// The worker waits out a refusal, so a broken limit would otherwise go unseen.
afterEach(async () => expect(await askFakes('DELETE', 'google-wallet/broken-limits')).toEqual([]));

afterAll(() => pool.end());
