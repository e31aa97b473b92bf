import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { NoticeContext } from '@/components/common/NoticeSlot';
import { useOverlay } from '@/components/overlay/useOverlay';
import { getUserMessage } from '@/domain/errors';
import { SaveQueueContext } from '@/hooks/useSaveQueue';
import { createSaveQueue } from '@/stores/saveQueue';

import { SaveFailureNotice } from './SaveFailureNotice';

interface SaveQueueProviderProps {
  children: ReactNode;
}

export function SaveQueueProvider({ children }: SaveQueueProviderProps) {
  const { showToast } = useOverlay();
  const [saveQueue] = useState(() =>
    createSaveQueue((error) => showToast({ message: `Not saved. ${getUserMessage(error)}`, tone: 'error' })),
  );
  const failure = useStore(saveQueue.store, (state) => state.failure);

  useEffect(() => {
    // Leaving the foreground saves before the OS can end the process. Returning retries a failed save.
    const subscription = AppState.addEventListener('change', saveQueue.requestFlush);
    return () => {
      subscription.remove();
      saveQueue.cancelTimer();
    };
  }, [saveQueue]);

  return (
    <SaveQueueContext value={saveQueue}>
      <NoticeContext value={failure && <SaveFailureNotice error={failure.error} />}>{children}</NoticeContext>
    </SaveQueueContext>
  );
}
