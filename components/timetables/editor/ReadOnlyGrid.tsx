import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { type CellPosition, formatCellPosition } from '@/lib/timetables/cellPosition';
import { listCellSlots } from '@/lib/timetables/slotOperations';
import type { TimetableWeek } from '@/lib/timetables/timetableWeek';

import { WeekGrid } from '../WeekGrid';
import type { WeekGridLayoutProps } from '../WeekGridLayout';
import { SlotDetails } from './SlotDetails';

interface ReadOnlyGridProps extends Omit<WeekGridLayoutProps, 'renderCell'> {
  week: TimetableWeek;
}

export function ReadOnlyGrid({ week, ...layoutProps }: ReadOnlyGridProps): ReactElement {
  const [openPosition, setOpenPosition] = useState<CellPosition | null>(null);
  return (
    <>
      <WeekGrid {...layoutProps} cells={week.cells} onCellPress={setOpenPosition} />
      {openPosition && (
        <Sheet title={formatCellPosition(openPosition)} onClose={() => setOpenPosition(null)}>
          {listCellSlots(week.shownSlots, openPosition).map((slot) => (
            <SlotDetails key={slot.id} slot={slot} />
          ))}
        </Sheet>
      )}
    </>
  );
}
