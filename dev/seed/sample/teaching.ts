import { getRelativeDate, type SeedContext } from '../context';
import { buildGoals } from '../documents/goals';
import { listLessons, type SeedLesson } from '../documents/lessons';
import { buildPlans } from '../documents/plans';
import { buildRecords } from '../documents/records';
import { listSchoolDates } from '../documents/semesters';
import type { Draft, Drafts } from '../types';
import { buildDaysOff } from './calendar';
import { SAMPLE_GOALS } from './goals';
import { SAMPLE_STUDENTS } from './people';
import { SAMPLE_RECORDS } from './records';

/** Last week is mostly planned; this week is planned through `lessonDate`, except for period 4. */
function isPlanned(context: SeedContext, { date, period, subject }: SeedLesson): boolean {
  if (date < getRelativeDate(context, -1, 1)) return false;
  if (date < getRelativeDate(context, 0, 1)) return subject !== 'Art';
  return date <= context.lessonDate ? period !== 4 : period === 1;
}

export function buildTeachingHistory(
  context: SeedContext,
  semesterId: string,
  slots: readonly Draft<'slots'>[],
): Drafts<'goals' | 'goalEvaluations' | 'lessonPlans' | 'lessonLogs' | 'records'> {
  const schoolDates = listSchoolDates(context, buildDaysOff(context, semesterId));
  const absenceDate = getRelativeDate(context, -1, 2);
  const lessons = listLessons(context, SAMPLE_STUDENTS, slots, schoolDates).map((lesson) =>
    lesson.date === absenceDate && lesson.studentKeys.includes('owen')
      ? { ...lesson, absentStudentKeys: ['owen'] }
      : lesson,
  );
  const plannedLessons = lessons.filter((lesson) => isPlanned(context, lesson));
  return {
    ...buildGoals(context, SAMPLE_GOALS, lessons),
    ...buildPlans(context, SAMPLE_GOALS, plannedLessons),
    records: buildRecords(context, SAMPLE_RECORDS, schoolDates),
  };
}
