import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listEvidence } from '@/database/evidence';
import { listWorkers } from '@/database/workers';
import type { CrewMember } from '@/domain/workforce';

import { useServiceContext } from '../useServiceContext';

// SQLite reads a negative LIMIT as no limit.
const ALL_ROWS = { offset: 0, limit: -1 };

/** Every worker who is not archived, in alphabetical order. */
export function useCurrentWorkers() {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: ['currentWorkers'],
    queryFn: () => listWorkers(database, { query: '', archived: false }, ALL_ROWS),
  });
}

/** All evidence that `crew` holds, linked or not. */
export function useCrewEvidence(crew: readonly CrewMember[]) {
  const { database } = useServiceContext();
  const workerIds = crew.map((member) => member.id);
  return useQuery({
    queryKey: ['crewEvidence', workerIds],
    queryFn: () => listEvidence(database, workerIds),
    placeholderData: keepPreviousData,
  });
}
