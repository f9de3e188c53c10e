import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { DayEntry } from '@/lib/schedule/dayEntries';
import { type DayPeriod, groupEntriesByPeriod } from '@/lib/schedule/userDay';
import { sortByName } from '@/lib/text/search';
import { getMinutesBetween, type TimeSpan } from '@/lib/time/clockTimes';
import type { Student } from '@/types/roster';

/** Shorter gaps are passing time and get no row. */
const MIN_BREAK_MINUTES = 20;

function listEntries(periods: readonly DayPeriod[]): DayEntry[] {
  return periods.flatMap(({ entries }) => entries);
}

/** The students that the filter offers, ordered by name. */
export function listFilterStudents(
  periods: readonly DayPeriod[],
  ownStudents: readonly Student[],
): Student[] {
  const attendingStudents = listEntries(periods).flatMap(({ students }) => students);
  return sortByName(uniqBy([...ownStudents, ...attendingStudents], ({ id }) => id));
}

/** Keeps the entries that list the student, and removes the other students from them. */
export function filterPeriodsByStudent(
  periods: readonly DayPeriod[],
  studentId: string,
): DayPeriod[] {
  const entries = listEntries(periods)
    .map((entry) => ({ ...entry, students: entry.students.filter(({ id }) => id === studentId) }))
    .filter(({ students }) => students.length > 0);
  return groupEntriesByPeriod(entries);
}

/** The gap between two consecutive periods. Null when it is short or contains an empty period. */
export function findBreak(previous: DayPeriod | undefined, next: DayPeriod): TimeSpan | null {
  if (previous?.number !== next.number - 1) return null;
  const gap = { start: previous.end, end: next.start };
  return getMinutesBetween(gap.start, gap.end) >= MIN_BREAK_MINUTES ? gap : null;
}
