/** Takes the place of lib/platform/store.ts in development and browser tests. It buys from ./store-counter.ts. */
import type { Store } from '@/lib/billing/billing';
import { platform } from '@/lib/platform/device';
import { settings } from '@/lib/platform/settings';
import { fakesBeside } from './address';

async function counter<T>(path: string, body?: object) {
  const url = `${fakesBeside(settings.supabaseUrl)}/stores/counter/${path}`;
  const answer = (await (
    await fetch(url, body && { method: 'POST', body: JSON.stringify(body) })
  ).json()) as T & { outcome?: string };
  if (answer.outcome === 'failed') throw new Error('The store failed, as it was asked to.');
  return answer as T;
}

const storeId = platform === 'android' ? 'google' : 'apple';

export const store: Store = {
  id: storeId,
  open: (businessId) => ({
    products: async (ids) => ids.map((id) => ({ id, price: id.endsWith('yearly') ? '€149.00' : '€14.90' })),
    buy: (productId, account, replaces) =>
      counter('buy', { store: storeId, productId, account, replaces: replaces ?? undefined }),
    currentKeys: () => counter(`owned/${businessId}/${storeId}`),
  }),
};
