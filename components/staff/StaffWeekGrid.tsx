import { memo, type ReactElement, useState } from 'react';

import { WeekGrid } from '@/components/timetables/WeekGrid';
import { Banner } from '@/components/ui/Banner';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import type { StaffWeek } from '@/lib/schedule/staffWeek';
import { buildWeekCells } from '@/lib/staff/weekSummary';
import type { CellPosition } from '@/lib/timetables/cellPosition';
import { formatStaffClashWarning } from '@/lib/timetables/staffClashWarning';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

import { StaffLessonsSheet } from './StaffLessonsSheet';

interface StaffWeekGridProps {
  label: string;
  week: StaffWeek;
  semester: Semester;
  /** Makes every cell pressable. Without it, a filled cell opens its lessons read-only. */
  onEditCell?: (position: CellPosition) => void;
}

/** One staff member's week, below a description of its clashes. */
export const StaffWeekGrid = memo(function StaffWeekGrid({
  label,
  week,
  semester,
  onEditCell,
}: StaffWeekGridProps): ReactElement {
  const schedule = useSchedule();
  const [openPosition, setOpenPosition] = useState<CellPosition | null>(null);
  return (
    <>
      {week.clashes.length > 0 && (
        <Banner
          tone="error"
          title={translate('staff.clashCount', { count: week.clashes.length })}
          message={formatStaffClashWarning(schedule, week.clashes)}
        />
      )}
      <WeekGrid
        showsTimes
        label={label}
        periods={schedule.getSemesterSettings(semester.id).periods}
        cells={buildWeekCells(week)}
        isCellPressable={(cell) => Boolean(onEditCell ?? cell)}
        onCellPress={onEditCell ?? setOpenPosition}
      />
      {openPosition && (
        <StaffLessonsSheet
          week={week}
          semester={semester}
          position={openPosition}
          onClose={() => setOpenPosition(null)}
        />
      )}
    </>
  );
});
