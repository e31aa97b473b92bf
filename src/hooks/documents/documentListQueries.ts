import { useQuery } from '@tanstack/react-query';

import { countDocumentsByStatus, listDocuments, type DocumentFilter } from '@/database/documents';

import { usePagedQuery } from '../usePagedQuery';
import { useServiceContext } from '../useServiceContext';
import { useTabQueryOptions } from '../useTabQueryOptions';
import { DOCUMENT_LIST_KEY } from './documentQueries';

export function useDocumentSummaries(filter: DocumentFilter) {
  const { database } = useServiceContext();
  return usePagedQuery([...DOCUMENT_LIST_KEY, 'summaries', filter], (page) => listDocuments(database, filter, page));
}

export function useDocumentCounts() {
  const { database } = useServiceContext();
  return useQuery({
    ...useTabQueryOptions(),
    queryKey: [...DOCUMENT_LIST_KEY, 'counts'],
    queryFn: () => countDocumentsByStatus(database),
  });
}
