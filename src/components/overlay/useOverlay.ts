import { createContext, use } from 'react';

import type { OverlayStore } from './overlayStore';
import type { Overlay } from './types';

export const OverlayContext = createContext<{ overlay: Overlay; store: OverlayStore } | null>(null);

export function useOverlayContext() {
  const context = use(OverlayContext);
  if (!context) throw new Error('useOverlay and BottomSheet require an OverlayProvider');
  return context;
}

/** The returned object and its functions keep their identity across renders. */
export function useOverlay(): Overlay {
  return useOverlayContext().overlay;
}
