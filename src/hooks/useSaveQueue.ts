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

/** For a header's subtitle. It does not change while typing, so that a keystroke re-renders only its field. */
export function useSaveStatusLabel(): string {
  return useSaveFailure() ? 'Not saved' : 'Saved';
}
