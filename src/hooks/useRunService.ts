import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ServiceContext } from '@/services/context';

import { useSaveQueue } from './useSaveQueue';
import { useServiceContext } from './useServiceContext';

export type Service<Args extends unknown[], Result> = (context: ServiceContext, ...args: Args) => Promise<Result>;

interface RunServiceOptions {
  /** Runs the service even when pending edits cannot be saved. For freeing space and for exporting a backup. */
  allowsUnsavedEdits?: boolean;
}

/** Returns a function that saves pending edits, runs a service, and then refetches the queries on screen. */
export function useRunService({ allowsUnsavedEdits = false }: RunServiceOptions = {}) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const saveQueue = useSaveQueue();

  return useCallback(
    async <Args extends unknown[], Result>(service: Service<Args, Result>, ...args: Args): Promise<Result> => {
      await saveQueue.flush().catch((error: unknown) => {
        if (!allowsUnsavedEdits) throw error;
      });
      const result = await service(context, ...args);
      await queryClient.invalidateQueries();
      return result;
    },
    [allowsUnsavedEdits, context, queryClient, saveQueue],
  );
}
