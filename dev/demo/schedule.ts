import type { Local } from '../accounts';
import type { FunctionCalls } from './calls';

/** Does for a local stack what pg_cron does for a hosted project. */
export async function runSchedule({ sql }: Local, { runJob }: FunctionCalls) {
  for (const job of await sql<{ path: string; every_minutes: number }>('table private.schedule')) {
    const call = () => void runJob(job.path).catch(console.error);
    call();
    setInterval(call, job.every_minutes * 60_000);
  }
}
