import { useQuery } from '@tanstack/react-query';

import { getAppState } from '@/database/appState';

import { useServiceContext } from '../useServiceContext';

export function useAppState() {
  const { database } = useServiceContext();
  return useQuery({ queryKey: ['appState'], queryFn: () => getAppState(database) });
}
