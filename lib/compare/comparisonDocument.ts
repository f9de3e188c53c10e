import { LOCATION_TYPES } from '@/constants/enums';
import type { GridDocument, GridEntry } from '@/lib/export/gridDocument';
import { buildPeriodRows, listBellNotes } from '@/lib/export/periodRows';
import { buildSlotEntry, formatExportSubtitle } from '@/lib/export/timetableDocument';
import type { Schedule } from '@/lib/schedule/types';
import { isSamePosition } from '@/lib/timetables/cellPosition';
import { translate } from '@/locales/translate';

import { type ComparedCell, type Comparison, isAttended } from './comparison';
import { listSettingTotals, type SettingTotal } from './summary';

function buildEntry(schedule: Schedule, cell: ComparedCell): GridEntry {
  const { slot, marker } = cell;
  if (slot && isAttended(cell)) return buildSlotEntry(schedule, slot, marker);
  return { title: slot?.subject ?? '', tone: 'neutral', marker };
}

function formatSettingTotal({ setting, periodCount, minuteCount, percent }: SettingTotal): string {
  return translate('compare.summary.note', {
    setting: translate(`compare.summary.${setting}`),
    periods: translate('compare.summary.periods', { count: periodCount }),
    minuteCount,
    percent,
  });
}

export function buildComparisonDocument(schedule: Schedule, comparison: Comparison): GridDocument {
  const { student, semester } = comparison;
  const bellContext = { calendar: schedule, semesterId: semester.id, grade: student.grade };
  const grids = LOCATION_TYPES.map((location) => {
    const { title, cells } = comparison.grids[location];
    const rows = buildPeriodRows(bellContext, (position) =>
      cells
        .filter((cell) => isSamePosition(cell, position))
        .map((cell) => buildEntry(schedule, cell)),
    );
    return { title, rows };
  });
  return {
    title: student.name,
    subtitle: formatExportSubtitle(semester, student.grade),
    grids,
    isSinglePage: true,
    notes: [
      listSettingTotals(schedule, comparison).map(formatSettingTotal).join(' · '),
      ...listBellNotes(bellContext),
    ],
  };
}
