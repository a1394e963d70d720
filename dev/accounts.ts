/** Makes accounts, shops and cards on a local backend, for the demo café, the tests and the benchmark. */
import { createClient, type WebSocketLikeConstructor } from '@supabase/supabase-js';
import { Pool, type QueryResultRow } from 'pg';
import { WebSocket } from 'ws';
import type { Membership } from '../lib/shop/membership';
import type { Tables } from '../types/database';
import { localOnly } from './local-only';
import type { StackAddress } from './stack';

export interface Login {
  email: string;
  password: string;
}

export function connect({ url, anonKey, databaseUrl }: StackAddress) {
  const pool = new Pool({ connectionString: localOnly(databaseUrl), allowExitOnIdle: true });
  const sql = async <Row extends QueryResultRow>(text: string, ...values: unknown[]) =>
    (await pool.query<Row>(text, values)).rows;

  const newClient = (key = anonKey) =>
    createClient(localOnly(url), key, {
      auth: { persistSession: false, autoRefreshToken: false },
      realtime: { transport: WebSocket as unknown as WebSocketLikeConstructor },
    });

  async function signUp(login: Login) {
    const client = newClient();
    const { data, error } = await client.auth.signUp(login);
    if (!data.session) throw error ?? new Error('Sign-up gave no session.');
    const call = async <T>(name: string, args?: object) =>
      (await client.rpc(name, args).throwOnError()).data as T;
    return { ...login, client, call, userId: data.session.user.id, token: data.session.access_token };
  }

  async function openShop(login: Login, business: object) {
    const owner = await signUp(login);
    return { ...owner, ...(await owner.call<Membership>('create_business', business)) };
  }

  async function hire(owner: Awaited<ReturnType<typeof signUp>>, login: Login, device_name: string) {
    const staff = await signUp(login);
    const { code } = await owner.call<{ code: string }>('create_invite');
    return { ...staff, ...(await staff.call<Membership>('join_business', { code, device_name })) };
  }

  async function addCard({ shop }: Membership, fields: Partial<Tables<'cards'>> = {}) {
    const row = { business_id: shop.id, platform: 'apple', ...fields };
    const columns = Object.keys(row).join();
    const [card] = await sql<Tables<'cards'>>(
      `insert into cards (${columns}) select ${columns} from json_populate_record(null::cards, $1) returning *`,
      row,
    );
    return card!;
  }

  return { pool, sql, newClient, signUp, openShop, hire, addCard };
}
export type Local = ReturnType<typeof connect>;
