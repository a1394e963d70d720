import { useEffect, useState } from 'react';
import { tidy } from '@/lib/text/tidy';
import { customers } from '@/services/customers';
import { usePages, useScreenQuery, useWrite } from './queries';

export type { Customer, HistoryEvent } from '@/services/customers';

const TYPING_PAUSE_MS = 200;

export const customerKeys = {
  all: ['customers'],
  list: (search: string) => [...customerKeys.all, 'list', search],
  one: (id: string) => [...customerKeys.all, id],
  history: (id: string) => [...customerKeys.one(id), 'history'],
};

export function useCustomers(typed: string) {
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(tidy(typed)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return { search, pages: usePages(customerKeys.list(search), (last) => customers.list(search, last)) };
}

export const useCustomer = (id: string) => useScreenQuery(customerKeys.one(id), () => customers.get(id));

export const useHistory = (id: string) =>
  usePages(customerKeys.history(id), (last) => customers.history(id, last));

export const useRename = (id: string) =>
  useWrite((name: string) => customers.rename(id, name), { changes: [customerKeys.all], changesTill: true });
