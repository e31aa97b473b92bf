import { useOverlay } from '@/components/overlay/useOverlay';
import type { ProgressOptions } from '@/services/progress';

/** Returns a function that runs `task` behind a progress dialog, and resolves with null when a cancellation stops it. */
export function useCancellableProgress() {
  const { runWithProgress } = useOverlay();
  return <Result>(title: string, task: (options: ProgressOptions) => Promise<Result>): Promise<Result | null> =>
    runWithProgress({ title, cancellable: true }, ({ reportProgress, signal }) =>
      task({ signal, onProgress: reportProgress }).catch((error: unknown) => {
        if (signal.aborted) return null;
        throw error;
      }),
    );
}
