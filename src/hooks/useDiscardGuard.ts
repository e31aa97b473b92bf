import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';

/**
 * Asks before any back action discards a form that `hasChanges`.
 * Returns a function to call after a successful save, so that the navigation that follows is not questioned.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useOverlay();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
