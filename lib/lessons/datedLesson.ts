import { intersection } from 'es-toolkit/array/intersection';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';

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

export interface RecordableLesson extends DatedLesson {
  period: number;
}

/** The fields that link a plan to a lesson. */
export type PlanLink = Pick<
  LessonPlan,
  'date' | 'period' | 'slotId' | 'lessonSubject' | 'studentIds'
>;

type Course = Pick<DatedLesson, 'subject' | 'studentIds'>;

export function createDatedLesson(date: IsoDate, lesson: Lesson): DatedLesson {
  const { period, subject, students } = lesson;
  return { date, period, subject, studentIds: students.map(({ id }) => id), scheduled: lesson };
}

export function createStandaloneLesson(plan: PlanLink): DatedLesson {
  const { date, period, lessonSubject, studentIds } = plan;
  return { date, period, subject: lessonSubject, studentIds, scheduled: null };
}

export function createPlanLink(lesson: DatedLesson): PlanLink {
  const { date, period, subject, studentIds, scheduled } = lesson;
  return { date, period, slotId: scheduled?.slotId ?? null, lessonSubject: subject, studentIds };
}

/** Scores, absences and "taught" require a period, and a date that is not after `today`. */
export function isRecordable(lesson: DatedLesson, today: IsoDate): lesson is RecordableLesson {
  return lesson.period !== null && lesson.date <= today;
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

export function isPlanOfLesson(plan: PlanLink, lesson: DatedLesson): boolean {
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
