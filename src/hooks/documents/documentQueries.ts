import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDocumentDetails, listHazards } from '@/database/documentContent';
import type { Database } from '@/database/schema';
import type { DocumentContent, DocumentDetails, SafetyDocument } from '@/domain/documents';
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

export type DocumentState = Pick<SafetyDocument, 'id' | 'status' | 'currentStepKey'>;

/** Loads the details, but does not re-render the caller for an edit to the content. */
export function useDocumentState(documentId: string) {
  return useQuery({
    ...getDetailsQuery(useServiceContext().database, documentId),
    select: ({ document: { id, status, currentStepKey } }): DocumentState => ({ id, status, currentStepKey }),
  });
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

/** Re-renders the caller after every saved edit to the document, unless `isPaused`. */
export function useDocumentContent(documentId: string, { isPaused = false } = {}) {
  const { database } = useServiceContext();
  const notifyOnChangeProps = isPaused ? [] : undefined;
  return useQueries({
    queries: [
      { ...getDetailsQuery(database, documentId), notifyOnChangeProps },
      { ...getHazardsQuery(database, documentId), notifyOnChangeProps },
    ],
    combine: combineContent,
  });
}
