import { useQuery } from '@tanstack/react-query';

import { getAppState } from '@/database/appState';

import { DOCUMENT_LIST_KEY } from '../documents/documentQueries';
import { useServiceContext } from '../useServiceContext';
import { useTabQueryOptions } from '../useTabQueryOptions';

export function useAppState() {
  const { database } = useServiceContext();
  return useQuery({
    ...useTabQueryOptions(),
    queryKey: [...DOCUMENT_LIST_KEY, 'appState'],
    queryFn: () => getAppState(database),
  });
}
