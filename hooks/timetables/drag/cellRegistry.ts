import type { View } from 'react-native';

import type { CellFrame } from '@/lib/timetables/cellFrames';

type CellDetails = Pick<CellFrame, 'position' | 'isDraggable'>;

/** Tracks the mounted cells, so that one gesture on the whole grid can hit-test them. */
export interface CellRegistry {
  /** Returns a function that unregisters the cell. */
  registerCell: (view: View, details: CellDetails) => () => void;
  measureCells: (gridView: View) => CellFrame[];
}

export function createCellRegistry(): CellRegistry {
  const detailsByView = new Map<View, CellDetails>();
  return {
    registerCell: (view, details) => {
      detailsByView.set(view, details);
      return () => void detailsByView.delete(view);
    },
    measureCells: (gridView) => {
      const gridRect = gridView.getBoundingClientRect();
      return [...detailsByView].map(([view, details]) => {
        const { x, y, width, height } = view.getBoundingClientRect();
        return { ...details, x: x - gridRect.x, y: y - gridRect.y, width, height };
      });
    },
  };
}
