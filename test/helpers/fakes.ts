import { backend, post, sql } from './backend';

export const askFakes = async (method, path, body?) =>
  (await fetch(`${backend.fakesUrl}/${path}`, { method, body: JSON.stringify(body) })).json();

/** Calls to an outside service whose path or body holds this word. */
export const callsAbout = (word) => askFakes('GET', `control/calls/${word}`);

/** Returns a function that ends the fault. */
export async function injectFault(words, fault) {
  const path = `control/faults/${encodeURIComponent(words)}`;
  await askFakes('PUT', path, fault);
  return () => askFakes('DELETE', path);
}

/** Calls a function as the schedule does. */
export async function runScheduled(path) {
  const { status, body } = await post(path, backend.keys.WORKER_SECRET, {});
  if (status !== 200) throw new Error(`${path} answered ${status}`);
  return body;
}

/** Skips the wait that follows a design edit. */
export async function hurry({ shop }) {
  for (const table of ['sweeps', 'pass_jobs']) {
    await sql(
      `update private.${table} set due_at = now() where business_id = $1 and due_at < 'infinity'`,
      shop.id,
    );
  }
  await runScheduled('pass-worker');
}

/** A time zone in which it is now this hour. */
export function zoneAt(hour) {
  const offset = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  return `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
}

export const buy = async ({ shop }, fields = {}) =>
  (
    await askFakes('POST', 'stores/counter/buy', {
      account: shop.id,
      productId: 'stampfinch_monthly',
      ...fields,
    })
  ).key;
