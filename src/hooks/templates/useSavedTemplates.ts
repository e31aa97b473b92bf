import { useQuery } from '@tanstack/react-query';

import { listSavedTemplates } from '@/database/savedTemplates';

import { useServiceContext } from '../useServiceContext';

export function useSavedTemplates() {
  const { database } = useServiceContext();
  return useQuery({ queryKey: ['savedTemplates'], queryFn: () => listSavedTemplates(database) });
}
