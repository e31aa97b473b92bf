import { useQuery } from '@tanstack/react-query';

import { getAppState } from '@/database/appState';
import { getRecordSummary } from '@/database/backup/summaries';

import { useServiceContext } from '../useServiceContext';

export function useBackupOverview() {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: ['backupOverview'],
    queryFn: async () => ({ appState: await getAppState(database), summary: await getRecordSummary(database) }),
  });
}
