import { createStore, type StoreApi } from 'zustand/vanilla';

import { RuleError } from '@/domain/errors';

const AUTOSAVE_DEBOUNCE_MS = 400;

interface PendingSave {
  /** What the field shows until `save` succeeds. */
  value: unknown;
  save: () => Promise<void>;
}

interface SaveQueueState {
  /** By field key, oldest first. */
  pendingSaves: ReadonlyMap<string, PendingSave>;
  /** The error of the last attempt. Null once the queue has drained. */
  failure: { error: unknown } | null;
}

export interface SaveQueue {
  store: StoreApi<SaveQueueState>;
  /** Appends `pendingSave` in place of any earlier one for `key`, and restarts the debounce timer. */
  enqueue: (key: string, pendingSave: PendingSave) => void;
  /** Runs every pending save in order. A failure rejects and leaves that save and the later ones pending. */
  flush: () => Promise<void>;
  /** Like `flush`, for a caller that does not depend on the result. */
  requestFlush: () => void;
  cancelTimer: () => void;
}

/** A save that throws `RuleError` is discarded, because no retry could succeed. `onDiscard` receives that error. */
export function createSaveQueue(onDiscard: (error: RuleError) => void): SaveQueue {
  const store = createStore<SaveQueueState>(() => ({ pendingSaves: new Map(), failure: null }));
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let activeFlush: Promise<void> | null = null;

  function removeSave(key: string, pendingSave: PendingSave): void {
    const pendingSaves = new Map(store.getState().pendingSaves);
    // A newer value can arrive while a save is running.
    if (pendingSaves.get(key) === pendingSave) pendingSaves.delete(key);
    store.setState({ pendingSaves });
  }

  async function runSave(key: string, pendingSave: PendingSave): Promise<void> {
    try {
      await pendingSave.save();
    } catch (error) {
      if (!(error instanceof RuleError)) {
        store.setState({ failure: { error } });
        throw error;
      }
      onDiscard(error);
    }
    removeSave(key, pendingSave);
  }

  async function drainQueue(): Promise<void> {
    const getOldestSave = () => [...store.getState().pendingSaves][0];
    for (let entry = getOldestSave(); entry; entry = getOldestSave()) await runSave(...entry);
    store.setState({ failure: null });
  }

  function cancelTimer(): void {
    clearTimeout(debounceTimer);
  }

  async function flush(): Promise<void> {
    cancelTimer();
    while (store.getState().pendingSaves.size > 0) {
      activeFlush ??= drainQueue().finally(() => (activeFlush = null));
      await activeFlush;
    }
  }

  function requestFlush(): void {
    // runSave has already stored the error in `failure`.
    flush().catch(() => undefined);
  }

  function enqueue(key: string, pendingSave: PendingSave): void {
    const pendingSaves = new Map(store.getState().pendingSaves);
    // Map.set keeps the position of an existing key, which would let an earlier edit to a related field undo this one.
    pendingSaves.delete(key);
    store.setState({ pendingSaves: pendingSaves.set(key, pendingSave) });
    cancelTimer();
    debounceTimer = setTimeout(requestFlush, AUTOSAVE_DEBOUNCE_MS);
  }

  return { store, enqueue, flush, requestFlush, cancelTimer };
}
