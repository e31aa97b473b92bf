import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

import type { Page } from '@/database/schema';

import { useTabQueryOptions } from './useTabQueryOptions';

const PAGE_ROW_COUNT = 30;

/** Loads a tab's list one page at a time. The previous rows stay on screen while a new `queryKey` loads. */
export function usePagedQuery<Row>(queryKey: QueryKey, listRows: (page: Page) => Promise<Row[]>) {
  return useInfiniteQuery({
    ...useTabQueryOptions(),
    queryKey,
    queryFn: ({ pageParam: offset }) => listRows({ offset, limit: PAGE_ROW_COUNT }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) => (rows.length < PAGE_ROW_COUNT ? null : offset + rows.length),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}
