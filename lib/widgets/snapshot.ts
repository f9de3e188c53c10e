import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { formatDate, formatDateRange } from '@/lib/format/dates';
import { formatShortTime } from '@/lib/format/times';
import { getPublicLessonText, type UserSchedule } from '@/lib/schedule/publicLesson';
import type { Lesson } from '@/lib/schedule/types';
import {
  getActiveUserDay,
  hasTimetable,
  type UserDay,
  type UserDayStatus,
} from '@/lib/schedule/userDay';
import { getSubjectTone } from '@/lib/subjectTone';
import { createNameRedactor, type NameRedactor } from '@/lib/text/nameRedaction';
import { addDays, addWeeks, getWeekStart, listDates } from '@/lib/time/dates';
import { getInstant } from '@/lib/time/zones';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';
import type {
  WidgetDay,
  WidgetPeriod,
  WidgetSlot,
  WidgetSnapshot,
  WidgetWeek,
} from '@/types/widgets';

const FRIDAY_OFFSET = 4;
const SUNDAY_OFFSET = 6;
const MAX_PERIOD_LABEL_LENGTH = 2;

interface SnapshotContext extends UserSchedule {
  redactNames: NameRedactor;
}

function createSlot(
  { timeZone, redactNames }: SnapshotContext,
  date: IsoDate,
  lesson: Lesson,
): WidgetSlot {
  const { weekday, period, start, end } = lesson;
  return {
    weekday,
    period,
    start,
    end,
    startsAt: getInstant(date, start, timeZone),
    endsAt: getInstant(date, end, timeZone),
    startLabel: formatShortTime(start),
    endLabel: formatShortTime(end),
    ...getPublicLessonText(lesson, redactNames),
    tone: getSubjectTone(lesson.subject),
  };
}

function getEmptyMessage({ redactNames }: SnapshotContext, status: UserDayStatus): string {
  if (status.kind === 'schoolDay') return translate('widgets.noLessonsToday');
  if (status.kind === 'inactiveSemester') return translate('widgets.noTimetable');
  const name = status.kind === 'dayOff' ? redactNames(status.name) : '';
  return name ? translate('widgets.dayOff', { name }) : translate('widgets.noSchoolToday');
}

function createDay(context: SnapshotContext, { date, status, periods }: UserDay): WidgetDay {
  const firstEntries = periods.flatMap(({ entries }) => entries.slice(0, 1));
  const isSchoolClosed = status.kind !== 'schoolDay' && status.kind !== 'inactiveSemester';
  return {
    date,
    startsAt: getInstant(date, '00:00', context.timeZone),
    endsAt: getInstant(addDays(date, 1), '00:00', context.timeZone),
    title: formatDate(date, 'weekdayLong'),
    shortTitle: formatDate(date, 'weekdayShort'),
    dateLabel: formatDate(date),
    emptyMessage: getEmptyMessage(context, status),
    noSchoolLabel: isSchoolClosed ? translate('widgets.noSchool') : null,
    slots: firstEntries.map(({ lesson }) => createSlot(context, date, lesson)),
  };
}

function listPeriods({ redactNames }: SnapshotContext, userDays: UserDay[]): WidgetPeriod[] {
  const periods = uniqBy(
    userDays.flatMap((day) => day.periods),
    ({ number }) => number,
  );
  return sortBy(periods, ['number']).map(({ number, label }) => ({
    number,
    label: [...redactNames(label)].slice(0, MAX_PERIOD_LABEL_LENGTH).join('') || String(number),
  }));
}

function createWeek(context: SnapshotContext, weekStart: IsoDate): WidgetWeek {
  const dates = listDates({ startDate: weekStart, endDate: addDays(weekStart, SUNDAY_OFFSET) });
  const userDays = dates.map((date) => getActiveUserDay(context.schedule, context.user, date));
  return {
    weekStart,
    dateLabel: formatDateRange({
      startDate: weekStart,
      endDate: addDays(weekStart, FRIDAY_OFFSET),
    }),
    periods: listPeriods(context, userDays),
    days: userDays.map((userDay) => createDay(context, userDay)),
  };
}

/** Covers the week of `today` and the next. Null when the user has no active timetable. */
export function createWidgetSnapshot(
  userSchedule: UserSchedule,
  today: IsoDate,
): WidgetSnapshot | null {
  const { schedule, user, students } = userSchedule;
  const semester = schedule.activeSemester;
  if (!semester || !hasTimetable(schedule, user, semester.id)) return null;

  const context = { ...userSchedule, redactNames: createNameRedactor(students) };
  const weekStart = getWeekStart(today);
  return { weeks: [createWeek(context, weekStart), createWeek(context, addWeeks(weekStart, 1))] };
}
