import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { findHazardTemplate, listHazardTemplates, listMissingPrompts } from '@/database/hazardTemplates';
import type { HazardEntry } from '@/domain/hazards';

import { getHazardsQuery } from '../documents/documentQueries';
import { useServiceContext } from '../useServiceContext';
import { useTabQueryOptions } from '../useTabQueryOptions';

export function useHazardTemplates() {
  const { database } = useServiceContext();
  return useQuery({
    ...useTabQueryOptions(),
    queryKey: ['hazardTemplates'],
    queryFn: () => listHazardTemplates(database),
  });
}

/** The data is null when `templateId` is undefined or has been deleted. */
export function useHazardTemplate(templateId: string | undefined) {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: ['hazardTemplates', { templateId }],
    queryFn: () => (templateId === undefined ? null : findHazardTemplate(database, templateId)),
  });
}

export function useMissingPrompts(documentId: string) {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: ['document', documentId, 'missingPrompts'],
    queryFn: () => listMissingPrompts(database, documentId),
  });
}

/** Returns a function that reads the loaded hazards without subscribing the caller to them. */
export function useHazardReader(documentId: string): () => HazardEntry[] {
  const { database } = useServiceContext();
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.getQueryData(getHazardsQuery(database, documentId).queryKey) ?? [],
    [database, documentId, queryClient],
  );
}
