import { Fragment, useEffect, useId } from 'react';
import { useStore } from 'zustand';

import { useReducedMotion } from '@/theme/useReducedMotion';

import { Toast } from './Toast';
import { useOverlayContext } from './useOverlay';

// iOS presents a second Modal only from inside the first, and a Modal covers the app's own views. The queued modal
// and the toast therefore render inside the topmost bottom sheet, or at the root when no sheet is open.

function OverlayHost({ hostId, visible }: { hostId: string | undefined; visible: boolean }) {
  const { store } = useOverlayContext();
  const { queue, toast, sheetHosts } = useStore(store);
  const request = queue[0];
  // A closing sheet still counts as topmost, which holds the queue until that sheet has been dismissed.
  const showsModal = visible && sheetHosts.at(-1)?.id === hostId;
  const showsToast = sheetHosts.filter((host) => host.visible).at(-1)?.id === hostId;
  return (
    <>
      {showsModal && request && <Fragment key={request.id}>{request.renderModal(request.visible)}</Fragment>}
      {showsToast && toast && (
        <Toast
          key={toast.id}
          toast={toast}
          onDismiss={() => store.setState((state) => (state.toast === toast ? { toast: null } : state))}
        />
      )}
    </>
  );
}

export function RootOverlayHost() {
  // Loads the setting before the first overlay opens.
  useReducedMotion();
  return <OverlayHost hostId={undefined} visible />;
}

export function SheetOverlayHost({ visible }: { visible: boolean }) {
  const { store } = useOverlayContext();
  const id = useId();

  useEffect(() => {
    store.setState(({ sheetHosts }) => ({ sheetHosts: [...sheetHosts, { id, visible }] }));
    return () => store.setState(({ sheetHosts }) => ({ sheetHosts: sheetHosts.filter((host) => host.id !== id) }));
  }, [store, id, visible]);

  return <OverlayHost hostId={id} visible={visible} />;
}
