import { groupBy } from 'es-toolkit/array/groupBy';

import { formatShortNames } from '@/lib/format/shortNames';
import { formatDuration } from '@/lib/format/times';
import type { StaffWeek } from '@/lib/schedule/staffWeek';
import type { Lesson } from '@/lib/schedule/types';
import { getCellKey } from '@/lib/timetables/cellPosition';
import type { GridCell } from '@/lib/timetables/gridCells';
import { getLessonTitle } from '@/lib/today/lessonText';
import { translate } from '@/locales/translate';

export function isClashingLesson({ clashes }: Pick<StaffWeek, 'clashes'>, lesson: Lesson): boolean {
  return clashes.some(({ lessons }) => lessons.includes(lesson));
}

/** Limits `students` to those whose own slot names `staffId`, unless a class slot names it. */
export function narrowLessonToStaff(lesson: Lesson, staffId: string): Lesson {
  const slots = lesson.slots.filter(({ staffIds }) => staffIds.includes(staffId));
  const isWholeClass = slots.some(({ ownerType }) => ownerType === 'class');
  return {
    ...lesson,
    staff: lesson.staff.filter(({ id }) => id !== staffId),
    students: lesson.students.filter(
      ({ id }) => isWholeClass || slots.some(({ ownerId }) => ownerId === id),
    ),
  };
}

export function buildLessonCell(week: StaffWeek, lesson: Lesson): GridCell {
  const { students, schoolClass, room } = narrowLessonToStaff(lesson, week.staffId);
  return {
    weekday: lesson.weekday,
    period: lesson.period,
    subject: getLessonTitle(lesson),
    detail: formatShortNames(students) || schoolClass?.name || room,
    hasClash: isClashingLesson(week, lesson),
  };
}

/** One cell per position. A further lesson at a position becomes the cell's `secondSubject`. */
export function buildWeekCells(week: StaffWeek): GridCell[] {
  return Object.values(groupBy(week.lessons, getCellKey)).flatMap(([lesson, secondLesson]) => {
    if (!lesson) return [];
    const cell = buildLessonCell(week, lesson);
    if (!secondLesson) return cell;
    return {
      ...cell,
      secondSubject: getLessonTitle(secondLesson),
      detail: '',
      hasClash: cell.hasClash || isClashingLesson(week, secondLesson),
    };
  });
}

/** Example: "9 h 45 min a week". */
export function formatWeeklyHours({ minuteCount }: StaffWeek): string {
  if (minuteCount === 0) return translate('staff.noLessons');
  return translate('staff.weeklyHours', { duration: formatDuration(minuteCount) });
}
