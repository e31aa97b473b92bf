import { AppError } from '@/domain/errors';

export interface ProgressOptions {
  signal?: AbortSignal;
  /** `label` is shown to the user. `fraction` rises from 0 to 1. */
  onProgress?: (label: string, fraction: number) => void;
}

function createCancellationError(): AppError {
  return new AppError('The operation was aborted through its signal', 'Cancelled.');
}

/** React Native's `AbortSignal` has no `throwIfAborted` and no `reason`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createCancellationError();
}

/** Reports the start of a stage, or throws when the operation has been cancelled. */
export function startStage({ signal, onProgress }: ProgressOptions, label: string, fraction: number): void {
  throwIfAborted(signal);
  onProgress?.(label, fraction);
}

/** Settles like `promise`, or rejects as soon as `signal` aborts. The work behind `promise` continues. */
export function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal | undefined): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createCancellationError());
    signal?.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
