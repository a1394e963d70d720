import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useMembership } from '@/contexts/AccountContext';
import { PAGE_SIZE, type PageRow } from '@/services/pages';
import { useInView } from '../platform/useInView';

const POLL_MS = 2000;

/** A query that loads again each time its screen comes into view, and is polled while it `isSettling`. */
export function useScreenQuery<T>(
  queryKey: QueryKey,
  queryFn: () => Promise<T>,
  isSettling?: (data: T) => boolean,
) {
  return useQuery({
    queryKey,
    queryFn,
    refetchInterval: ({ state }) => state.data !== undefined && isSettling?.(state.data) && POLL_MS,
    enabled: useInView(),
  });
}

/** `isSettling` marks rows that are about to change, so the list is polled while it has any. */
export function usePages<Row extends PageRow>(
  queryKey: QueryKey,
  load: (last: PageRow | null) => Promise<Row[]>,
  isSettling?: (row: Row) => boolean,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => load(pageParam),
    initialPageParam: null as PageRow | null,
    getNextPageParam: (page: Row[]) => page[PAGE_SIZE - 1],
    select: ({ pages }) => uniqBy(pages.flat(), 'id'),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => (isSettling && state.data?.pages[0]?.some(isSettling) ? POLL_MS : false),
    enabled: useInView(),
  });
}

/** What a list needs of `usePages`, so that rows from elsewhere can stand in. */
export interface Pages<Row extends PageRow> {
  data: Row[] | undefined;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(options: { cancelRefetch: boolean }): unknown;
  refetch(): Promise<unknown>;
}
export type { PageRow };

interface Effects {
  /** The queries that load again before the write counts as done. */
  changes?: QueryKey[];
  /** Whether it changes a card or the shop, which the till keeps for itself. */
  changesTill?: boolean;
}

/** A write to the server, with what it makes out of date. */
export function useWrite<Input = void, Result = unknown>(
  mutationFn: (input: Input) => Promise<Result>,
  { changes = [], changesTill }: Effects,
) {
  const queries = useQueryClient();
  const { till } = useMembership();
  return useMutation({
    mutationFn,
    onSuccess() {
      if (changesTill) void till.sync();
      return Promise.all(changes.map((queryKey) => queries.invalidateQueries({ queryKey })));
    },
  }).mutateAsync;
}
