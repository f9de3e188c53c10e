import { sortBy } from 'es-toolkit/array';

import { getWeekday } from '@/lib/time/dates';
import { getInstant } from '@/lib/time/zones';
import type { EpochMillis, IsoDate } from '@/types/primitives';

import { getItem } from '../arrays';
import { getSeedId, type SeedContext } from '../context';
import type { Cell, StudentDefinition } from '../definitions';
import type { Draft } from '../types';
import { REGULAR_PERIODS } from './semesters';

/** One occurrence of a slot that names a teacher. */
export interface SeedLesson extends Cell {
  date: IsoDate;
  endsAt: EpochMillis;
  slotId: string;
  subject: string;
  teacherId: string;
  studentKeys: string[];
  absentStudentKeys: string[];
}

function isAttending(
  context: SeedContext,
  student: StudentDefinition,
  slot: Draft<'slots'>,
): boolean {
  if (slot.ownerType === 'student') return slot.ownerId === getSeedId(context, student.key);
  return (
    student.specialClassKey !== undefined &&
    slot.ownerId === getSeedId(context, student.specialClassKey) &&
    student.pullOutSubjects.includes(slot.subject)
  );
}

/** Returns the lessons on `dates`, ordered by date and period. */
export function listLessons(
  context: SeedContext,
  students: readonly StudentDefinition[],
  slots: readonly Draft<'slots'>[],
  dates: readonly IsoDate[],
): SeedLesson[] {
  const weeklyLessons = sortBy(slots, ['period']).flatMap((slot) => {
    const { id: slotId, weekday, period, subject, teacherId } = slot;
    if (teacherId === null) return [];
    const studentKeys = students
      .filter((student) => isAttending(context, student, slot))
      .map(({ key }) => key);
    return { slotId, weekday, period, subject, teacherId, studentKeys, absentStudentKeys: [] };
  });

  return dates.flatMap((date) => {
    const weekday = getWeekday(date);
    return weeklyLessons
      .filter((lesson) => lesson.weekday === weekday)
      .map((lesson) => {
        const { end } = getItem(REGULAR_PERIODS, lesson.period - 1);
        return { ...lesson, date, endsAt: getInstant(date, end, context.timeZone) };
      });
  });
}
