import { startStage, type ProgressOptions } from '../pdf/progress';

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
