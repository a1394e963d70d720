import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, use, useEffect, useSyncExternalStore } from 'react';
import { accountActions, accountStore } from '@/services/account';
import type { AccountPhase } from '@/services/factories/account';

export { accountActions };

const AccountContext = createContext<AccountPhase>({ phase: 'starting' });

// The connectivity flag is only a hint, and each screen offers its own retry.
const queries = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function AccountProvider({ children }: PropsWithChildren) {
  const account = useSyncExternalStore(accountStore.subscribe, accountStore.get);
  const inShop = account.phase === 'member';

  useEffect(() => void accountActions.start(), []);
  useEffect(() => (inShop ? () => queries.clear() : undefined), [inShop]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export const useAccount = () => use(AccountContext);

/** For screens that only members can reach. */
export function useMembership() {
  const account = useAccount();
  if (account.phase !== 'member') throw new Error('This screen needs a signed-in member.');
  return { ...account, isOwner: account.member.role === 'owner' };
}
