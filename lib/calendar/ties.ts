import { intersection } from 'es-toolkit/array/intersection';

import { getWeekday, isDateInRange, listDates, type DateRange } from '@/lib/time/dates';
import type { BellSchedule, CalendarDay } from '@/types/calendar';
import type { IsoDate, Weekday } from '@/types/primitives';

import type { SemesterSettings } from './calendar';

type ScheduleScope = Pick<BellSchedule, 'id' | 'grades' | 'weekdays' | 'everyday'>;
type DateAssignment = Pick<CalendarDay, 'id' | 'startDate' | 'endDate' | 'bellScheduleId'>;
type SavedSettings = Pick<SemesterSettings, 'bellSchedules' | 'calendarDays'>;

export interface DateTie {
  kind: 'date';
  otherSchedule: BellSchedule;
  date: IsoDate;
}

/** Two schedules that would match the same date and grade with equal precedence. */
export type ScheduleTie =
  | DateTie
  | { kind: 'weekday'; otherSchedule: BellSchedule; weekday: Weekday }
  | { kind: 'everyday'; otherSchedule: BellSchedule };

/** A schedule for specific grades outranks one for all grades, so such a pair never ties. */
function haveEqualGradePrecedence(first: ScheduleScope, second: ScheduleScope): boolean {
  const areBothForAllGrades = first.grades.length === 0 && second.grades.length === 0;
  return areBothForAllGrades || intersection(first.grades, second.grades).length > 0;
}

function listCompetingSchedules(candidate: ScheduleScope, settings: SavedSettings): BellSchedule[] {
  return settings.bellSchedules.filter(
    (other) => other.id !== candidate.id && haveEqualGradePrecedence(candidate, other),
  );
}

function findSharedWeekdayDate(first: DateRange, second: DateRange): IsoDate | undefined {
  return listDates(first).find((date) => isDateInRange(date, second) && getWeekday(date) !== null);
}

function findDateTie(
  assignment: DateAssignment,
  competingSchedules: BellSchedule[],
  calendarDays: CalendarDay[],
): DateTie | null {
  for (const otherDay of calendarDays) {
    const otherSchedule = competingSchedules.find(({ id }) => id === otherDay.bellScheduleId);
    if (!otherSchedule || otherDay.id === assignment.id) continue;
    const date = findSharedWeekdayDate(otherDay, assignment);
    if (date) return { kind: 'date', otherSchedule, date };
  }
  return null;
}

/** The first tie that saving the new or edited schedule `candidate` would create. */
export function findScheduleTie(
  candidate: ScheduleScope,
  settings: SavedSettings,
): ScheduleTie | null {
  const competingSchedules = listCompetingSchedules(candidate, settings);
  for (const otherSchedule of competingSchedules) {
    if (candidate.everyday && otherSchedule.everyday) return { kind: 'everyday', otherSchedule };
    const [weekday] = intersection(candidate.weekdays, otherSchedule.weekdays);
    if (weekday) return { kind: 'weekday', otherSchedule, weekday };
  }

  // A change of grades can create a tie on a date that the schedule is already assigned to.
  const dateTies = settings.calendarDays
    .filter((day) => day.bellScheduleId === candidate.id)
    .flatMap((day) => findDateTie(day, competingSchedules, settings.calendarDays) ?? []);
  return dateTies[0] ?? null;
}

/** The first tie that saving the new or edited `assignment` would create. A day off never ties. */
export function findDateAssignmentTie(
  assignment: DateAssignment,
  settings: SavedSettings,
): DateTie | null {
  const bellSchedule = settings.bellSchedules.find(({ id }) => id === assignment.bellScheduleId);
  if (!bellSchedule) return null;
  return findDateTie(
    assignment,
    listCompetingSchedules(bellSchedule, settings),
    settings.calendarDays,
  );
}
