import {
  createDatedLesson,
  createStandaloneLesson,
  type DatedLesson,
  isSameCourse,
  isSameSubject,
  type PlanLink,
} from '@/lib/lessons/datedLesson';
import type { DayEntry } from '@/lib/schedule/dayEntries';
import { getUserDay } from '@/lib/schedule/userDay';
import type { IsoDate } from '@/types/primitives';

import type { PlanningData } from './planner';

function isEntryOfCourse({ kind, lesson }: DayEntry, plan: PlanLink): boolean {
  const { slotId } = plan;
  if (slotId !== null && lesson.slotIds.includes(slotId))
    return isSameSubject(lesson.subject, plan.lessonSubject);

  // A student's Math in the inclusive class does not continue the Math that the user teaches.
  const isSameTimetable = lesson.slots.some((slot) => slotId?.startsWith(`${slot.timetableId}_`));
  if (kind === 'line' && !isSameTimetable) return false;
  return isSameCourse(createDatedLesson(plan.date, lesson), createStandaloneLesson(plan));
}

/** The lessons on `date` that continue the subject of `plan`, ordered by start time. */
export function listCourseLessons(
  data: PlanningData,
  plan: PlanLink,
  date: IsoDate,
): DatedLesson[] {
  return getUserDay(data.schedule, data.user, date)
    .periods.flatMap((period) => period.entries)
    .filter((entry) => isEntryOfCourse(entry, plan))
    .map((entry) => createDatedLesson(date, entry.lesson));
}

/**
 * The course lesson on `date` in the plan's slot, or else in its period, or else the earliest.
 * A plan without a slot never changes its period.
 */
export function findCorrespondingLesson(
  data: PlanningData,
  plan: PlanLink,
  date: IsoDate,
): DatedLesson | null {
  const lessons = listCourseLessons(data, plan, date);
  const sameSlotLesson = lessons.find(({ scheduled }) => scheduled?.slotId === plan.slotId);
  const samePeriodLesson = lessons.find(({ period }) => period === plan.period);
  if (plan.slotId === null) return samePeriodLesson ?? null;
  return sameSlotLesson ?? samePeriodLesson ?? lessons[0] ?? null;
}
