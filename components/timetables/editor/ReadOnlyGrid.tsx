import { type ReactElement, useState } from 'react';

import { PlacementSheet } from '@/components/students/PlacementSheet';
import type { CellPosition } from '@/lib/timetables/cellPosition';
import { listCellSlots } from '@/lib/timetables/slotOperations';
import type { TimetableWeek } from '@/lib/timetables/timetableWeek';

import { WeekGrid } from '../WeekGrid';
import type { WeekGridLayoutProps } from '../WeekGridLayout';

interface ReadOnlyGridProps extends Omit<WeekGridLayoutProps, 'renderCell'> {
  week: TimetableWeek;
}

export function ReadOnlyGrid({ week, ...layoutProps }: ReadOnlyGridProps): ReactElement {
  const [openPosition, setOpenPosition] = useState<CellPosition | null>(null);
  return (
    <>
      <WeekGrid {...layoutProps} cells={week.cells} onCellPress={setOpenPosition} />
      {openPosition && (
        <PlacementSheet
          placement={{ ...openPosition, slots: listCellSlots(week.shownSlots, openPosition) }}
          onClose={() => setOpenPosition(null)}
        />
      )}
    </>
  );
}
