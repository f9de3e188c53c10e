import { formatDate, formatDateRange } from '@/lib/format/dates';
import { addMonths, type DateRange, doDateRangesOverlap, isDateInRange } from '@/lib/time/dates';
import type { FieldIssue } from '@/lib/validation/fieldIssue';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

const MAX_SEMESTER_MONTH_COUNT = 12;

export type DateIssue = FieldIssue<DateRange>;

export function findReversedDatesIssue({ startDate, endDate }: DateRange): DateIssue | null {
  if (startDate <= endDate) return null;
  const date = formatDate(startDate, 'withYear');
  return { field: 'endDate', message: translate('semesters.dates.reversed', { date }) };
}

function findLengthIssue({ startDate, endDate }: DateRange): DateIssue | null {
  if (endDate <= addMonths(startDate, MAX_SEMESTER_MONTH_COUNT)) return null;
  return { field: 'endDate', message: translate('semesters.editor.tooLong') };
}

export function findOverlapIssue(
  range: DateRange,
  otherSemesters: readonly Semester[],
): DateIssue | null {
  const other = otherSemesters.find((semester) => doDateRangesOverlap(range, semester));
  if (!other) return null;
  return {
    field: isDateInRange(range.startDate, other) ? 'startDate' : 'endDate',
    message: translate('semesters.editor.overlap', {
      name: other.name,
      dates: formatDateRange(other, 'withYear'),
    }),
  };
}

export function findSemesterDateIssue(
  range: DateRange,
  otherSemesters: readonly Semester[],
): DateIssue | null {
  return (
    findReversedDatesIssue(range) ??
    findLengthIssue(range) ??
    findOverlapIssue(range, otherSemesters)
  );
}
