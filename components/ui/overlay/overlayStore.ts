import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OverlayProps {
  /** The accessible name of the overlay. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open overlays by id. Insertion order is stacking order. */
export const useOverlayStore = create<{ overlays: ReadonlyMap<string, OverlayProps> }>(() => ({
  overlays: new Map(),
}));

export function setOverlay(id: string, overlay: OverlayProps): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: new Map(overlays).set(id, overlay) }));
}

export function removeOverlay(id: string): void {
  const overlays = new Map(useOverlayStore.getState().overlays);
  overlays.delete(id);
  useOverlayStore.setState({ overlays });
}

export function removeAllOverlays(): void {
  useOverlayStore.setState({ overlays: new Map() });
}
