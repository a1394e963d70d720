import { useEffect, useState } from 'react';
import { useMembership } from '@/contexts/AccountContext';
import { tidy } from '@/lib/text/tidy';
import { customers } from '@/services/customers';
import { usePages, useScreenQuery, useWrite } from './queries';

export type { Customer, HistoryEvent } from '@/services/customers';

const TYPING_PAUSE_MS = 200;

export function useCustomers(typed: string) {
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(tidy(typed)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return { search, pages: usePages(['customers', 'list', search], (last) => customers.list(search, last)) };
}

export const useCustomer = (id: string) => useScreenQuery(['customers', id], () => customers.get(id));

export const useHistory = (id: string) =>
  usePages(['customers', id, 'history'], (last) => customers.history(id, last));

export function useRename(id: string) {
  const { till } = useMembership();
  return useWrite((name: string) => customers.rename(id, name).then(() => void till.sync()), 'customers');
}
