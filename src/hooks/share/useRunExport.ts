import { useOverlay } from '@/components/overlay/useOverlay';
import { getUserMessage } from '@/domain/errors';
import { throwIfAborted, type ProgressOptions } from '@/services/progress';

import { useCancellableProgress } from '../useCancellableProgress';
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
  const { confirm } = useOverlay();
  const runCancellable = useCancellableProgress();
  const saveQueue = useSaveQueue();

  return async function runExport<Result>(
    titles: ExportTitles,
    task: (options: ProgressOptions) => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await runCancellable(titles.progressTitle, async (options) => {
        await saveQueue.flush();
        const result = await task(options);
        // A cancellation during the last stage must not open the viewer or the share sheet.
        throwIfAborted(options.signal);
        return result;
      });
    } catch (error) {
      const message = getUserMessage(error);
      const shouldRetry = await confirm({ title: titles.errorTitle, message, confirmLabel: 'Try again' });
      return shouldRetry ? runExport(titles, task) : null;
    }
  };
}
