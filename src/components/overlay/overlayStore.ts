import type { ReactNode } from 'react';
import { createStore } from 'zustand';

import type { ToastOptions } from './types';

export interface ModalRequest {
  id: number;
  visible: boolean;
  renderModal: (visible: boolean) => ReactNode;
}

interface OverlayState {
  queue: ModalRequest[];
  toast: (ToastOptions & { id: number }) | null;
  /** The mounted `OverlayHost` components of bottom sheets, topmost last. */
  sheetHosts: { id: string; visible: boolean }[];
}

export function createOverlayStore() {
  return createStore<OverlayState>(() => ({ queue: [], toast: null, sheetHosts: [] }));
}

export type OverlayStore = ReturnType<typeof createOverlayStore>;
