import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDocumentDetails, listHazards } from '@/database/documentContent';
import type { Database } from '@/database/schema';
import type { DocumentContent, DocumentDetails } from '@/domain/documents';
import type { HazardEntry } from '@/domain/hazards';

import { useServiceContext } from '../useServiceContext';

/** The prefix of each query that any edit to a document can change, such as Home's list and the backup reminder. */
export const DOCUMENT_LIST_KEY = ['documentList'] as const;

export function getDetailsQuery(database: Database, documentId: string) {
  return queryOptions({
    queryKey: ['document', documentId, 'details'],
    queryFn: () => getDocumentDetails(database, documentId),
  });
}

export function getHazardsQuery(database: Database, documentId: string) {
  return queryOptions({
    queryKey: ['document', documentId, 'hazards'],
    queryFn: () => listHazards(database, documentId),
  });
}

export function useDocumentDetails(documentId: string) {
  return useQuery(getDetailsQuery(useServiceContext().database, documentId));
}

/** Re-renders the caller only when the result of `select` changes. */
export function useHazards<Selection>(documentId: string, select: (hazards: HazardEntry[]) => Selection) {
  return useQuery({ ...getHazardsQuery(useServiceContext().database, documentId), select });
}

function combineContent([details, hazards]: [UseQueryResult<DocumentDetails>, UseQueryResult<HazardEntry[]>]) {
  const data: DocumentContent | undefined = details.data && hazards.data && { ...details.data, hazards: hazards.data };
  return {
    data,
    error: details.error ?? hazards.error,
    refetch: () => Promise.all([details.refetch(), hazards.refetch()]),
  };
}

/** Re-renders the caller after every saved edit to the document. */
export function useDocumentContent(documentId: string) {
  const { database } = useServiceContext();
  return useQueries({
    queries: [getDetailsQuery(database, documentId), getHazardsQuery(database, documentId)],
    combine: combineContent,
  });
}
