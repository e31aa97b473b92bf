import { notifyManager } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useSaveQueue } from './useSaveQueue';

/** Connects a control to one stored value. */
export interface FieldBinding<Value> {
  /** Unique across the app. */
  key: string;
  storedValue: Value;
  /** Writes `value`, and resolves once the query that supplies `storedValue` has it. */
  save: (value: Value) => Promise<void>;
}

interface AutosavedField<Value> {
  value: Value;
  /** Saves after the debounce. For typing. */
  setValue: (value: Value) => void;
  /** Saves at once. For a tap. */
  commitValue: (value: Value) => void;
  hasFailed: boolean;
}

/** Shows the unsaved value while there is one, so a refetch or a remount never replaces what the user entered. */
export function useAutosave<Value>({ key, storedValue, save }: FieldBinding<Value>): AutosavedField<Value> {
  const saveQueue = useSaveQueue();
  const pendingSave = useStore(saveQueue.store, (state) => state.pendingSaves.get(key));
  const hasFailed = useStore(saveQueue.store, (state) => state.failure !== null && state.pendingSaves.has(key));

  function setValue(value: Value): void {
    saveQueue.enqueue(key, {
      value,
      save: async () => {
        await save(value);
        // Observers hear of new query data in a later task. Until then, storedValue is the old value.
        await new Promise<void>((resolve) => notifyManager.schedule(resolve));
      },
    });
  }

  function commitValue(value: Value): void {
    setValue(value);
    saveQueue.requestFlush();
  }

  // Only setValue enqueues under this key, so the pending value has type Value.
  return { value: pendingSave ? (pendingSave.value as Value) : storedValue, setValue, commitValue, hasFailed };
}
