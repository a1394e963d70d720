import type { connect } from './accounts';
import type { Backend } from './backend';

/** Does for a local stack what pg_cron does for a hosted project. */
export async function runSchedule({ sql }: ReturnType<typeof connect>, { url, keys }: Backend['address']) {
  const request = { method: 'POST', headers: { Authorization: `Bearer ${keys.WORKER_SECRET}` }, body: '{}' };
  for (const job of await sql<{ path: string; every_minutes: number }>('table private.schedule')) {
    const call = () => void fetch(`${url}/functions/v1/${job.path}`, request).catch(console.error);
    call();
    setInterval(call, job.every_minutes * 60_000);
  }
}
