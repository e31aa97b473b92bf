import { useCallback } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';
import { getUserMessage } from '@/domain/errors';

export function useShowError(): (title: string, error: unknown) => void {
  const { showMessage } = useOverlay();
  return useCallback((title, error) => void showMessage({ title, message: getUserMessage(error) }), [showMessage]);
}
