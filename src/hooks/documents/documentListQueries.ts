import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { countDocumentsByStatus, listDocuments, type DocumentFilter } from '@/database/documents';

import { useServiceContext } from '../useServiceContext';
import { useTabQueryOptions } from '../useTabQueryOptions';
import { DOCUMENT_LIST_KEY } from './documentQueries';

const DOCUMENT_PAGE_SIZE = 30;

/** Keeps the previous rows on screen while a new filter loads. */
export function useDocumentSummaries(filter: DocumentFilter) {
  const { database } = useServiceContext();
  return useInfiniteQuery({
    ...useTabQueryOptions(),
    queryKey: [...DOCUMENT_LIST_KEY, 'summaries', filter],
    queryFn: ({ pageParam: offset }) => listDocuments(database, filter, { offset, limit: DOCUMENT_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length < DOCUMENT_PAGE_SIZE ? null : offset + page.length),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}

export function useDocumentCounts() {
  const { database } = useServiceContext();
  return useQuery({
    ...useTabQueryOptions(),
    queryKey: [...DOCUMENT_LIST_KEY, 'counts'],
    queryFn: () => countDocumentsByStatus(database),
  });
}
