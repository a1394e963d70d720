import { useQueryClient } from '@tanstack/react-query';
import { useMembership } from '@/contexts/AccountContext';
import { customers } from '@/services/customers';
import { usePages, useScreenQuery, useWrite } from './queries';

export type { Customer } from '@/services/customers';

export const customerKeys = {
  all: ['customers'],
  list: (search: string) => [...customerKeys.all, 'list', search],
  newest: () => [...customerKeys.all, 'newest'],
  counts: () => [...customerKeys.all, 'counts'],
  one: (id: string) => [...customerKeys.all, id],
  history: (id: string) => [...customerKeys.one(id), 'history'],
  // Apart from the rest, since no write changes it.
  id: (serial: string) => ['card id', serial],
};

export const useCustomer = (id: string) => useScreenQuery(customerKeys.one(id), () => customers.get(id));

/** The till knows its cards by serial. */
export function useCardId(serial: string) {
  const { till } = useMembership();
  return useScreenQuery(customerKeys.id(serial), () => till.idOf(serial));
}

export const useHistory = (id: string) =>
  usePages(
    customerKeys.history(id),
    (last) => customers.history(id, last),
    ({ offer }) => offer.delivery === 'sending' || offer.delivery === 'retrying',
  );

/** Loads the card, its history and its pass again together, so that they agree. */
export function useReloadCustomer(id: string) {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: customerKeys.one(id) });
}

const CHANGES_A_CARD = { changes: [customerKeys.all], changesTill: true };

export const useRename = (id: string) =>
  useWrite((name: string) => customers.rename(id, name), CHANGES_A_CARD);

export const useCorrectCard = () => useWrite(customers.adjust, CHANGES_A_CARD);

export const useMoveCard = (from: string, to: string) =>
  useWrite(() => customers.move(from, to), CHANGES_A_CARD);

export const useRemoveCard = (id: string) => useWrite(() => customers.remove(id), CHANGES_A_CARD);
