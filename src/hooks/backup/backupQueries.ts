import { useQuery } from '@tanstack/react-query';

import { getAppState } from '@/database/appState';
import { getRecordSummary } from '@/database/backup/summaries';

import { DOCUMENT_LIST_KEY } from '../documents/documentQueries';
import { useServiceContext } from '../useServiceContext';
import { useTabQueryOptions } from '../useTabQueryOptions';

/** Supplies `lastExportedAt` and `unexportedSince`. */
export function useExportStatus() {
  const { database } = useServiceContext();
  return useQuery({
    ...useTabQueryOptions(),
    queryKey: [...DOCUMENT_LIST_KEY, 'exportStatus'],
    queryFn: () => getAppState(database),
    select: ({ lastExportedAt, unexportedSince }) => ({ lastExportedAt, unexportedSince }),
  });
}

export function useBackupOverview() {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: ['backupOverview'],
    queryFn: async () => ({ appState: await getAppState(database), summary: await getRecordSummary(database) }),
  });
}
