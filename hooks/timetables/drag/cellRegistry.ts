import type { View } from 'react-native';

import type { CellFrame } from '@/lib/timetables/cellFrames';

type CellDetails = Pick<CellFrame, 'position' | 'isDraggable'>;

/** Tracks the mounted cells, so that one gesture on the whole grid can hit-test them. */
export interface CellRegistry {
  /** Returns a function that unregisters the cell. */
  registerCell: (view: View, details: CellDetails) => () => void;
  setGridView: (view: View | null) => void;
  /** Returns frames relative to the grid view. */
  measureCells: () => CellFrame[];
}

export function createCellRegistry(): CellRegistry {
  const detailsByView = new Map<View, CellDetails>();
  let gridView: View | null = null;
  return {
    registerCell: (view, details) => {
      detailsByView.set(view, details);
      return () => void detailsByView.delete(view);
    },
    setGridView: (view) => {
      gridView = view;
    },
    measureCells: () => {
      if (!gridView) return [];
      const gridRect = gridView.getBoundingClientRect();
      return [...detailsByView].map(([view, details]) => {
        const { x, y, width, height } = view.getBoundingClientRect();
        return { ...details, x: x - gridRect.x, y: y - gridRect.y, width, height };
      });
    },
  };
}
