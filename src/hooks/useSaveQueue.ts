import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SaveQueue } from '@/stores/saveQueue';

export const SaveQueueContext = createContext<SaveQueue | null>(null);

export function useSaveQueue(): SaveQueue {
  const saveQueue = use(SaveQueueContext);
  if (!saveQueue) throw new Error('useSaveQueue requires a SaveQueueProvider');
  return saveQueue;
}

export function useSaveFailure(): { error: unknown } | null {
  return useStore(useSaveQueue().store, (state) => state.failure);
}
