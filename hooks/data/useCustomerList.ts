import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useMembership } from '@/contexts/AccountContext';
import { type Connection, connectionAfter, isCutOff } from '@/lib/connection';
import { matcherFor } from '@/lib/text/search';
import { tidy } from '@/lib/text/tidy';
import { customers } from '@/services/customers';
import { PAGE_SIZE } from '@/services/pages';
import { useShop } from '../till/useTill';
import { type PageRow, type Pages, usePages } from './queries';
import { customerKeys } from './useCustomers';

const TYPING_PAUSE_MS = 200;

export interface ListedCard extends PageRow {
  serial: string;
  display_name: string | null;
  stamps: number;
  rewards_open: number;
  last_visit_at: string | number | null;
}

/** The server's cards that match a search, latest visit first. With nothing typed, `newestFirst` goes by enrolment. */
export function useCustomerList({ newestFirst = false } = {}) {
  const shop = useShop();
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(tidy(typed)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  // They load with each first page, so that no card is shown against an older goal.
  const counts = useQuery({ queryKey: customerKeys.counts(), queryFn: customers.counts, enabled: false });
  const newest = newestFirst && !search;
  async function load(last: PageRow | null) {
    const [rows] = await Promise.all([
      newest ? customers.newest(last) : customers.list(search, last),
      last ?? counts.refetch({ throwOnError: true }),
    ]);
    return rows;
  }
  // The newest are watched, since the customer may be taking their card right now.
  const pages = usePages(newest ? customerKeys.newest() : customerKeys.list(search), load, () => newest);

  return {
    typed,
    setTyped,
    search,
    pages,
    counts: counts.data,
    goal: (counts.data ?? shop).stamp_goal,
    // During either, an empty list is the answer to an earlier question.
    typing: search !== tidy(typed),
    loading: pages.isPlaceholderData || (pages.isFetching && search !== ''),
  };
}
export type CustomerSearch = ReturnType<typeof useCustomerList>;

/** The till's cards, for as long as the server's list cannot be had. A row's `id` is its serial. */
export function useTillsCards({ search, pages: server }: CustomerSearch) {
  const { till } = useMembership();
  const [shown, setShown] = useState(PAGE_SIZE);
  // Read and not subscribed to: this list lies behind Scan, and must not be sorted again at every stamp.
  const { status } = till;

  // Only an answer changes it, so the cards stay while the next request waits out a dead line.
  const [trouble, setTrouble] = useState<Connection | undefined>(
    isCutOff(status.connection) ? status.connection : undefined,
  );
  const found = server.isLoadingError || server.isRefetchError ? connectionAfter(server.error) : undefined;
  if (server.isFetched && !server.isFetching && found !== trouble) setTrouble(found);

  const { cards, heardAt } = useMemo(() => {
    const matching = trouble ? till.cards().filter(matcherFor(search)).reverse() : [];
    matching.sort((a, b) => (b.last_visit_at ?? 0) - (a.last_visit_at ?? 0));
    return { cards: matching, heardAt: status.heardAt };
  }, [till, status, trouble, search]);
  if (!trouble) return undefined;

  const pages: Pages<ListedCard> = {
    data: cards.slice(0, shown).map((card) => ({ ...card, id: card.serial, at: '' })),
    error: null,
    isFetching: server.isFetching,
    hasNextPage: shown < cards.length,
    isFetchingNextPage: false,
    fetchNextPage: () => setShown(shown + PAGE_SIZE),
    refetch: server.refetch,
  };
  return { pages, loading: false, trouble, heardAt, goal: status.shop.stamp_goal };
}
