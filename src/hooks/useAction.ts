import { NavigationContext } from '@react-navigation/native';
import { use, useRef, useState } from 'react';

import { useShowError } from './useShowError';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isRunning: boolean;
}

/**
 * Wraps what a button does, including its confirmation and navigation. A failure opens a dialog titled `errorTitle`.
 * A second tap is ignored while the action runs, and also once it has navigated away.
 */
export function useAction<Args extends unknown[]>(
  errorTitle: string,
  action: (...args: Args) => Promise<void>,
): Action<Args> {
  const navigation = use(NavigationContext);
  const showError = useShowError();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before React renders the new state.
  const isRunningRef = useRef(false);

  function setRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function run(...args: Args): void {
    if (isRunningRef.current || navigation?.isFocused() === false) return;
    setRunning(true);
    action(...args)
      .catch((error: unknown) => showError(errorTitle, error))
      .finally(() => setRunning(false));
  }

  return { run, isRunning };
}
