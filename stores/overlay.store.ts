import { create } from 'zustand';

interface OverlayState {
  /** The open sheets and dialogs, topmost last. */
  overlayIds: string[];
}

export const useOverlayStore = create<OverlayState>()(() => ({
  overlayIds: [],
}));
