import { createClient, type SupabaseClient, type SupportedStorage } from '@supabase/supabase-js';
import { logError } from '@/lib/error-log';
import { Fault, unreachable } from '@/lib/fault';
import { createSignal } from '@/lib/signal';

const SESSION_KEY = 'stampfinch.session';

export type Auth = SupabaseClient['auth'];

/** A Supabase project, and the way to it. */
export interface ProjectAccess {
  url: string;
  key: string;
  fetch: typeof fetch;
}

/**
 * After one failed refresh the SDK retries for 25 s and then refuses to for 60 s more. So a client
 * serves only until its first network error: its callers hear at once, and the next call gets a new one.
 */
function connect({ url, key, fetch: send }: ProjectAccess, storage: SupportedStorage) {
  const failed = createSignal<unknown>();
  let retired = false;
  const { auth } = createClient(url, key, {
    auth: { storage, storageKey: SESSION_KEY, autoRefreshToken: false, detectSessionInUrl: false },
    global: {
      async fetch(input, init) {
        const response = !retired && (await send(input, init).catch(retire));
        // A retired client is never answered, which ends its retries.
        return response || new Promise<never>(() => {});
      },
    },
  });

  function retire(fault: unknown = unreachable()) {
    retired = true;
    failed.emit(fault);
    void auth.dispose();
  }

  const run = <T>(job: (auth: Auth) => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      const unsubscribe = failed.subscribe(reject);
      void job(auth).then(resolve, reject).finally(unsubscribe);
    });

  return { run, retire, isRetired: () => retired };
}

/** This device's Supabase session, kept in `vault`. */
export function createSession(project: ProjectAccess, vault: SupportedStorage) {
  let current: ReturnType<typeof connect> | undefined;

  function run<T>(job: (auth: Auth) => Promise<T>) {
    if (!current || current.isRetired()) current = connect(project, vault);
    return current.run(job);
  }

  /** The user's token, refreshed when it is due or when the server has `refused` it. */
  async function accessToken(refused = false) {
    const { data } = await run<{ data: { session: { access_token: string } | null } }>((auth) =>
      refused ? auth.refreshSession() : auth.getSession(),
    );
    if (!data.session) throw new Fault('session_ended', 'Your session has ended. Sign in again.');
    return data.session.access_token;
  }

  /** Ends this device's session at once, network or not. The server is told if it can be reached. */
  async function end() {
    current?.retire();
    let session = await vault.getItem(SESSION_KEY);
    await vault.removeItem(SESSION_KEY);
    const farewell = connect(project, {
      getItem: (key) => (key === SESSION_KEY ? session : null),
      setItem: (_, value) => void (session = value),
      removeItem: () => {},
    });
    farewell
      .run((auth) => auth.signOut({ scope: 'local' }))
      .then(
        () => farewell.retire(),
        (error: unknown) => logError(error, 'sign-out'),
      );
  }

  return { run, accessToken, end };
}
export type SessionService = ReturnType<typeof createSession>;
