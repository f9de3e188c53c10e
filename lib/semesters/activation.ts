import { compact } from 'es-toolkit/array/compact';

import { formatDate } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

interface SemesterSwitch {
  semester: Semester;
  activeSemester: Semester;
  today: IsoDate;
  periodCount: number;
  /** Null when the semester's timetables are not loaded. */
  timetableCount: number | null;
}

/** Describes what members see after `semester` replaces `activeSemester`. */
export function describeSemesterSwitch({
  semester: { name, startDate, endDate },
  activeSemester,
  today,
  periodCount,
  timetableCount,
}: SemesterSwitch): string {
  const warnings = compact([
    today < startDate &&
      translate('semesters.activation.notStarted', { date: formatDate(startDate, 'withYear') }),
    today > endDate &&
      translate('semesters.activation.ended', { date: formatDate(endDate, 'withYear') }),
    periodCount === 0 && translate('semesters.activation.noPeriods'),
    timetableCount === 0 && translate('semesters.activation.noTimetables'),
  ]);
  return compact([
    translate('semesters.activation.switches', { name, previousName: activeSemester.name }),
    warnings.join(' '),
  ]).join('\n\n');
}
