import { useOverlay } from '@/components/overlay/useOverlay';
import { getUserMessage } from '@/domain/errors';
import type { ProgressOptions } from '@/services/pdf/progress';

import { useSaveQueue } from '../useSaveQueue';

interface ExportTitles {
  progressTitle: string;
  errorTitle: string;
}

/**
 * Returns a function that saves pending edits and runs `task` behind a cancellable progress dialog. A failure offers a
 * retry. It resolves with null when the user cancels, and always after the last dialog has closed.
 */
export function useRunExport() {
  const { confirm, runWithProgress } = useOverlay();
  const saveQueue = useSaveQueue();

  return async function runExport<Result>(
    titles: ExportTitles,
    task: (options: ProgressOptions) => Promise<Result>,
  ): Promise<Result | null> {
    const progressOptions = { title: titles.progressTitle, cancellable: true };
    const { signal, outcome } = await runWithProgress(progressOptions, async ({ reportProgress, signal }) => {
      const result = saveQueue.flush().then(() => task({ signal, onProgress: reportProgress }));
      const [outcome] = await Promise.allSettled([result]);
      return { signal, outcome };
    });
    if (signal.aborted) return null;
    if (outcome.status === 'fulfilled') return outcome.value;

    const message = getUserMessage(outcome.reason);
    const shouldRetry = await confirm({ title: titles.errorTitle, message, confirmLabel: 'Try again' });
    return shouldRetry ? runExport(titles, task) : null;
  };
}
