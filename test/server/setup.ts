import { pool } from '../helpers/backend';
import { freshFetch } from '../helpers/fresh-fetch';

globalThis.fetch = freshFetch;

afterAll(() => pool.end());
