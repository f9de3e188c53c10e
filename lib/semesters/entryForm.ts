import * as v from 'valibot';

import type { SemesterSettings } from '@/lib/calendar/calendar';
import { findDateAssignmentTie } from '@/lib/calendar/ties';
import { formatDateRange } from '@/lib/format/dates';
import { describeTie } from '@/lib/periods/scheduleText';
import { type DateRange, doDateRangesOverlap, isDateInRange } from '@/lib/time/dates';
import { createIssueCheck, type FieldIssue } from '@/lib/validation/fieldIssue';
import { createDateSchema, createOptionalTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { CalendarDay, Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { formatEntryName, listWeekdayDates } from './calendarEntries';
import { type DateIssue, findReversedDatesIssue } from './dateIssues';

export interface EntryInput extends Pick<CalendarDay, 'name' | 'bellScheduleId'> {
  startDate: IsoDate | null;
  endDate: IsoDate | null;
}

export type EntryValues = EntryInput & DateRange;

const DATE_FIELDS = ['startDate', 'endDate'] as const;

export function getEntryValues({
  name,
  bellScheduleId,
  startDate,
  endDate,
}: CalendarDay): EntryValues {
  return { name, bellScheduleId, startDate, endDate };
}

export function getNewEntryValues(date: IsoDate): EntryValues {
  return { name: '', bellScheduleId: null, startDate: date, endDate: date };
}

function findNameIssue({ name, bellScheduleId }: EntryValues): FieldIssue<EntryValues> | null {
  if (name !== '' || bellScheduleId !== null) return null;
  return { field: 'name', message: translate('semesters.entry.nameRequired') };
}

function findOutsideSemesterIssue(range: DateRange, semester: Semester): DateIssue | null {
  const field = DATE_FIELDS.find((name) => !isDateInRange(range[name], semester));
  if (!field) return null;
  const values = { name: semester.name, dates: formatDateRange(semester, 'withYear') };
  return { field, message: translate('semesters.entry.outsideSemester', values) };
}

function findWeekendIssue(range: DateRange): DateIssue | null {
  if (listWeekdayDates(range).length > 0) return null;
  return { field: 'startDate', message: translate('semesters.entry.weekendOnly') };
}

/** True when `other` repeats `entry` on some date, or is a day off that covers all of it. */
function isRedundantWith(entry: EntryValues, other: CalendarDay): boolean {
  if (other.bellScheduleId === entry.bellScheduleId) return doDateRangesOverlap(entry, other);
  return (
    other.bellScheduleId === null && DATE_FIELDS.every((name) => isDateInRange(entry[name], other))
  );
}

function findRedundancyIssue(entry: EntryValues, settings: SemesterSettings): DateIssue | null {
  const other = settings.calendarDays.find((candidate) => isRedundantWith(entry, candidate));
  if (!other) return null;
  const message = translate(
    other.bellScheduleId ? 'semesters.entry.alreadyAssigned' : 'semesters.entry.alreadyOff',
    { name: formatEntryName(other, settings.bellSchedules), dates: formatDateRange(other) },
  );
  return { field: 'startDate', message };
}

function findTieIssue(
  entry: EntryValues & { id: string },
  settings: SemesterSettings,
): FieldIssue<EntryValues> | null {
  const tie = findDateAssignmentTie(entry, settings);
  return tie && { field: 'bellScheduleId', message: describeTie(tie) };
}

/** Validates the new or edited calendar entry `entryId` against the semester's other entries. */
export function createEntrySchema(
  entryId: string,
  semester: Semester,
  settings: SemesterSettings,
): v.GenericSchema<EntryInput, EntryValues> {
  const otherEntries = settings.calendarDays.filter(({ id }) => id !== entryId);
  return v.pipe(
    v.object({
      bellScheduleId: v.nullable(v.string()),
      name: createOptionalTextSchema(),
      startDate: createDateSchema(),
      endDate: createDateSchema(),
    }),
    createIssueCheck(findNameIssue),
    createIssueCheck(
      (entry) =>
        findOutsideSemesterIssue(entry, semester) ??
        findReversedDatesIssue(entry) ??
        findWeekendIssue(entry) ??
        findRedundancyIssue(entry, { ...settings, calendarDays: otherEntries }) ??
        findTieIssue({ ...entry, id: entryId }, settings),
    ),
  );
}
