import { createContext, useContext, type ReactElement } from 'react';

/** A stack of sheets and dialogs above the screens. */
export type Overlay = {
  open: (element: ReactElement) => void;
  /** Closes the topmost one. */
  close: () => void;
};

export const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) throw new Error('OverlayContext is null; render inside OverlayHost.');
  return overlay;
}
