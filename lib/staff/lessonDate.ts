import { findLesson } from '@/lib/schedule/lessons';
import type { Lesson, Schedule } from '@/lib/schedule/types';
import { type DateRange, getWeekday, listDates } from '@/lib/time/dates';
import type { IsoDate } from '@/types/primitives';

/** The first date from `today` on which `lesson` is held, otherwise the last one in `semester`. */
export function findNearestLessonDate(
  schedule: Schedule,
  lesson: Lesson,
  semester: DateRange,
  today: IsoDate,
): IsoDate | undefined {
  const heldDates = listDates(semester).filter(
    (date) => getWeekday(date) === lesson.weekday && findLesson(schedule, date, lesson.slotId),
  );
  return heldDates.find((date) => date >= today) ?? heldDates.at(-1);
}
