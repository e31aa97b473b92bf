import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { countEvidenceDue } from '@/database/evidence';

import { useServiceContext } from '../useServiceContext';
import { useToday } from '../useToday';

/** The counts are zero until they have loaded. */
export function useEvidenceDue() {
  const { database } = useServiceContext();
  const today = useToday();
  const { data } = useQuery({
    queryKey: ['evidenceDue', today],
    queryFn: () => countEvidenceDue(database, today),
    placeholderData: keepPreviousData,
  });
  const { expiredCount = 0, expiringCount = 0 } = data ?? {};
  return { expiredCount, expiringCount, dueCount: expiredCount + expiringCount };
}
