import { intersection, maxBy, sortBy } from 'es-toolkit/array';

import type { Lesson } from '@/lib/schedule/types';
import { normalizeText } from '@/lib/text/search';
import type { IsoDate } from '@/types/primitives';
import type { LessonLog, LessonPlan } from '@/types/teaching';

/** One occurrence of a lesson, to which plans, logs and scores are matched. */
export interface DatedLesson {
  date: IsoDate;
  period: number | null;
  subject: string;
  studentIds: string[];
  /** Null for a standalone plan: one that has no slot, or whose slot is not held on `date`. */
  scheduled: Lesson | null;
}

type Course = Pick<DatedLesson, 'subject' | 'studentIds'>;

export function createDatedLesson(date: IsoDate, lesson: Lesson): DatedLesson {
  const { period, subject, students } = lesson;
  return { date, period, subject, studentIds: students.map(({ id }) => id), scheduled: lesson };
}

export function createStandaloneLesson(plan: LessonPlan): DatedLesson {
  const { date, period, lessonSubject, studentIds } = plan;
  return { date, period, subject: lessonSubject, studentIds, scheduled: null };
}

export function isSameSubject(subject: string, otherSubject: string): boolean {
  return subject === otherSubject || normalizeText(subject) === normalizeText(otherSubject);
}

/** True for the same subject with a student in common. An empty `studentIds` matches any other. */
export function isSameCourse(course: Course, otherCourse: Course): boolean {
  const hasMatchingStudents =
    course.studentIds.length === 0 ||
    otherCourse.studentIds.length === 0 ||
    intersection(course.studentIds, otherCourse.studentIds).length > 0;
  return hasMatchingStudents && isSameSubject(course.subject, otherCourse.subject);
}

export function isPlanOfLesson(plan: LessonPlan, lesson: DatedLesson): boolean {
  if (plan.date !== lesson.date || plan.period !== lesson.period) return false;
  // A slot id encodes only a position, so another subject that moves there takes over the id.
  const hasSlot = plan.slotId !== null && lesson.scheduled?.slotIds.includes(plan.slotId);
  return hasSlot
    ? isSameSubject(plan.lessonSubject, lesson.subject)
    : isSameCourse(createStandaloneLesson(plan), lesson);
}

/** The plans of `lesson`, with those of `userId` first. */
export function listLessonPlans(
  plans: readonly LessonPlan[],
  lesson: DatedLesson,
  userId: string,
): LessonPlan[] {
  const lessonPlans = plans.filter((plan) => isPlanOfLesson(plan, lesson));
  return sortBy(lessonPlans, [(plan) => (plan.authorId === userId ? 0 : 1), 'id']);
}

/** Two offline devices can each create a log for one lesson; the later one is returned. */
export function findLessonLog(
  logs: readonly LessonLog[],
  lesson: DatedLesson,
  userId: string,
): LessonLog | null {
  const lessonLogs = logs.filter(
    (log) =>
      log.authorId === userId &&
      log.date === lesson.date &&
      log.period === lesson.period &&
      isSameCourse(log, lesson),
  );
  return maxBy(lessonLogs, (log) => log.updatedAt) ?? null;
}
