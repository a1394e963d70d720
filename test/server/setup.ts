import { pool } from '../helpers/backend';

afterAll(() => pool.end());
