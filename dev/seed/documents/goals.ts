import { zip } from 'es-toolkit/array';

import { getLessonEvaluationId } from '@/lib/documents/ids';
import { addDays } from '@/lib/time/dates';
import { getInstant } from '@/lib/time/zones';

import { getItem, selectEvenly } from '../arrays';
import { getSeedId, type SeedContext } from '../context';
import type { GoalDefinition } from '../definitions';
import type { Draft, Drafts } from '../types';
import type { SeedLesson } from './lessons';

export function isGoalOfLesson(goal: GoalDefinition, lesson: SeedLesson): boolean {
  return goal.subject === lesson.subject && lesson.studentKeys.includes(goal.studentKey);
}

function buildEvaluations(
  context: SeedContext,
  goal: GoalDefinition,
  lessons: readonly SeedLesson[],
): Draft<'goalEvaluations'>[] {
  const latestDate = addDays(context.today, -(goal.unscoredDayCount ?? 1));
  const attendedLessons = lessons.filter(
    (lesson) =>
      isGoalOfLesson(goal, lesson) &&
      lesson.date <= latestDate &&
      !lesson.absentStudentKeys.includes(goal.studentKey),
  );
  const scoredLessons = selectEvenly(attendedLessons, goal.levels.length);

  return zip(scoredLessons, goal.levels).map(([lesson, level], index) => {
    const evaluation = {
      goalId: getSeedId(context, goal.key),
      studentId: getSeedId(context, goal.studentKey),
      date: lesson.date,
      level,
      comment: goal.comments?.[index] ?? '',
      period: lesson.period,
      subject: lesson.subject,
      authorId: lesson.teacherId,
      createdAt: lesson.endsAt,
    };
    return { ...evaluation, id: getLessonEvaluationId(evaluation) };
  });
}

function buildGoal(
  context: SeedContext,
  goal: GoalDefinition,
  evaluations: readonly Draft<'goalEvaluations'>[],
): Draft<'goals'> {
  const { status = 'active', levelLabels, teachingChange } = goal;
  const [firstEvaluation] = evaluations;
  const creationDate = firstEvaluation?.date ?? addDays(context.today, -1);
  return {
    id: getSeedId(context, goal.key),
    studentId: getSeedId(context, goal.studentKey),
    text: goal.text,
    area: goal.area,
    targetDate: addDays(context.today, goal.daysUntilTarget),
    status,
    achievedDate: status === 'achieved' ? getItem(evaluations, -1).date : null,
    baseline: firstEvaluation ? { date: firstEvaluation.date, level: firstEvaluation.level } : null,
    levelLabels: levelLabels ? [...levelLabels] : null,
    teachingChanges: teachingChange
      ? [{ date: getItem(evaluations, teachingChange.levelIndex).date, note: teachingChange.note }]
      : [],
    createdAt: getInstant(creationDate, '08:00', context.timeZone),
  };
}

export function buildGoals(
  context: SeedContext,
  definitions: readonly GoalDefinition[],
  lessons: readonly SeedLesson[],
): Drafts<'goals' | 'goalEvaluations'> {
  const evaluationLists = definitions.map((goal) => buildEvaluations(context, goal, lessons));
  const goals = zip(definitions, evaluationLists).map(([goal, evaluations]) =>
    buildGoal(context, goal, evaluations),
  );
  return {
    // Distinct values of `createdAt` keep goals of one date in definition order.
    goals: goals.map((goal, index) => ({ ...goal, createdAt: goal.createdAt + index })),
    goalEvaluations: evaluationLists.flat(),
  };
}
