import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { PAGE_SIZE, type PageRow } from '@/services/pages';
import { useInView } from '../platform/useInView';

/** A query that loads again each time its screen comes into view. */
export function useScreenQuery<T>(queryKey: unknown[], queryFn: () => Promise<T>) {
  return useQuery({ queryKey, queryFn, enabled: useInView() });
}

/** `isSettling` marks rows that are about to change, so the list is polled while it has any. */
export function usePages<Row extends PageRow>(
  queryKey: unknown[],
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
    refetchInterval: ({ state }) => (isSettling && state.data?.pages[0]?.some(isSettling) ? 2000 : false),
    enabled: useInView(),
  });
}
export type Pages<Row extends PageRow> = ReturnType<typeof usePages<Row>>;
export type { PageRow };

/** Wraps a write so that the topics it changes load again. */
export function useWrite<Args extends unknown[]>(
  write: (...args: Args) => Promise<unknown>,
  ...topics: string[]
) {
  const queries = useQueryClient();
  return async (...args: Args) => {
    await write(...args);
    await Promise.all(topics.map((topic) => queries.invalidateQueries({ queryKey: [topic] })));
  };
}
