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

/** Returns `options` for a part of an operation that spans `startFraction` to `endFraction` of the whole. */
export function scaleProgress(options: ProgressOptions, startFraction: number, endFraction: number): ProgressOptions {
  return {
    signal: options.signal,
    onProgress: (label, fraction) =>
      options.onProgress?.(label, startFraction + fraction * (endFraction - startFraction)),
  };
}

/** Returns a function that reports `amount` more units of `totalAmount`, or throws after a cancellation. */
export function createProgressCounter(options: ProgressOptions, label: string, totalAmount: number) {
  let completedAmount = 0;
  let reportedPercent = -1;
  return (amount: number): void => {
    completedAmount += amount;
    const percent = Math.floor(100 * Math.min(1, completedAmount / Math.max(1, totalAmount)));
    // Each report renders the dialog, and a large backup has thousands of entries.
    startStage(percent > reportedPercent ? options : { signal: options.signal }, label, percent / 100);
    reportedPercent = percent;
  };
}
