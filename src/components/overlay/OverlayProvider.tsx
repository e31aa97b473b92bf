import { useState, type ReactNode } from 'react';

import { createOverlay } from './createOverlay';
import { RootOverlayHost } from './OverlayHost';
import { createOverlayStore } from './overlayStore';
import { OverlayContext } from './useOverlay';

/** Overlay state lives in a store that only the hosts subscribe to, so `children` never re-render for it. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [context] = useState(() => {
    const store = createOverlayStore();
    return { store, overlay: createOverlay(store) };
  });
  return (
    <OverlayContext value={context}>
      {children}
      <RootOverlayHost />
    </OverlayContext>
  );
}
