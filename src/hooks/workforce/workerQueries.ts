import { useQuery } from '@tanstack/react-query';

import { getEvidence, listEvidence } from '@/database/evidence';
import {
  countLinkedDocuments,
  countWorkers,
  getWorker,
  listWorkerSummaries,
  type WorkerFilter,
} from '@/database/workers';
import type { EvidenceItem, Worker } from '@/domain/workforce';

import { usePagedQuery } from '../usePagedQuery';
import { useServiceContext } from '../useServiceContext';
import { useTabQueryOptions } from '../useTabQueryOptions';
import { useToday } from '../useToday';

export function useWorkerSummaries(filter: WorkerFilter) {
  const { database } = useServiceContext();
  const today = useToday();
  return usePagedQuery(['workerSummaries', filter, today], (page) =>
    listWorkerSummaries(database, filter, today, page),
  );
}

export function useWorkerCounts() {
  const { database } = useServiceContext();
  return useQuery({ ...useTabQueryOptions(), queryKey: ['workerCounts'], queryFn: () => countWorkers(database) });
}

export interface WorkerDetails {
  worker: Worker;
  evidence: EvidenceItem[];
  documentCount: number;
}

export function useWorkerDetails(workerId: string) {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: ['worker', workerId, 'details'],
    queryFn: async (): Promise<WorkerDetails> => ({
      worker: await getWorker(database, workerId),
      evidence: await listEvidence(database, [workerId]),
      documentCount: await countLinkedDocuments(database, workerId),
    }),
  });
}

/** The worker that a form edits, or null for a new one. A form reads it once. */
export function useEditedWorker(workerId: string | undefined) {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: ['editedWorker', workerId],
    queryFn: () => (workerId === undefined ? null : getWorker(database, workerId)),
    staleTime: 'static',
  });
}

/** The evidence that a form edits, or null for a new item, and its worker. A form reads them once. */
export function useEditedEvidence(workerId: string, evidenceId: string | undefined) {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: ['editedEvidence', workerId, evidenceId],
    queryFn: async () => ({
      worker: await getWorker(database, workerId),
      item: evidenceId === undefined ? null : await getEvidence(database, evidenceId),
    }),
    staleTime: 'static',
  });
}
