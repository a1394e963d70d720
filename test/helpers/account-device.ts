/** The app's account services, with the real SDK, in front of the Auth mock and a scripted API. */
import { randomBytes, randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import { Till } from '@/lib/till/till';
import { createAccount } from '@/services/factories/account';
import { createApi } from '@/services/factories/api';
import { createSession } from '@/services/factories/session';
import { createSignIn } from '@/services/factories/sign-in';
import { guardedFetch } from '@/services/network';
import { authMock } from './auth-mock';
import { memoryStorage } from './memory-storage';
import { storedBy } from './releases';
import { virtualTime } from './virtual-time';

export const LOGIN = { email: 'anna@example.com', password: 'first password' };
export const SHOP = JSON.parse(storedBy('1.0.0', 'device')['account.v1']).membership.shop;
export const newMembership = (role) => ({
  member: { id: randomUUID(), role, device_name: 'Till' },
  shop: SHOP,
});

export const sqlRefusal = (message) =>
  Response.json({ code: 'P0001', message, details: message }, { status: 400 });

export function mockProject(options?) {
  const auth = authMock(options);
  const project = {
    auth,
    membership: null,
    /** SQL functions by name. The others cannot be reached, so a till's scans stay in its outbox. */
    sql: { my_account: () => ({ membership: project.membership, deleted: !auth.users.size }) },
    /** Calls that next take effect and then lose their reply. */
    losing: new Set(),
    device,
  };

  async function callSql(name, request) {
    const claims = auth.claimsOf(request);
    if (!claims) return Response.json({ code: 'PGRST303', message: 'JWT expired' }, { status: 401 });
    const answer = await project.sql[name]();
    if (project.membership && !auth.sessions.has(claims.session_id)) return sqlRefusal('session_ended');
    return answer instanceof Response ? answer : Response.json(answer);
  }

  globalThis.WebSocket = WebSocket;
  globalThis.fetch = async (url, init) => {
    const request = new Request(url, init);
    const name = new URL(url).pathname.split('/').at(-1);
    const answer = String(url).includes('/auth/')
      ? auth.answer(name, JSON.parse(init.body ?? '{}'), request)
      : project.sql[name] && (await callSql(name, request));
    if (!answer || project.losing.delete(name)) throw new Error('Network request failed');
    return answer;
  };

  /** Given another device's storage and vault, it is that device after a restart. */
  async function device({ storage = memoryStorage(), vault = new Map() } = {}) {
    const access = { url: 'http://127.0.0.1', key: 'public-key', fetch: guardedFetch };
    const session = createSession(access, {
      getItem: (key) => vault.get(key) ?? null,
      setItem: (key, value) => void vault.set(key, value),
      removeItem: (key) => void vault.delete(key),
    });
    const [api, signIn] = [createApi(access, session), createSignIn(session)];
    const openTill = ({ member, shop }) =>
      Till.open({
        memberId: member.id,
        shop,
        storage,
        clock: virtualTime(),
        newId: () => randomBytes(16).toString('base64url').slice(0, 21),
        send: (request) => api.callFunction('scan', request),
      });
    const { store, actions } = createAccount({ session, api, storage, openTill, timeZone: () => 'UTC' });
    await actions.start();

    async function enter(way = 'password', { email, password } = LOGIN) {
      await signIn.begin(way, email, password);
      await actions.enter();
    }
    const reaches = (phase) =>
      new Promise((resolve) => {
        const check = () => store.get().phase === phase && resolve(store.get());
        store.subscribe(check);
        check();
      });
    return { ...actions, storage, vault, api, signIn, account: store.get, enter, reaches };
  }

  return project;
}
