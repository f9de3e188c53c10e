import { getItem } from '../arrays';
import { getSeedId, getSeedIds, type SeedContext } from '../context';
import type { GoalDefinition } from '../definitions';
import type { Draft, Drafts } from '../types';
import { isGoalOfLesson } from './goals';
import type { SeedLesson } from './lessons';
import { PLAN_TEXTS, type PlanText } from './planTexts';

type LessonFields = Pick<
  Draft<'lessonLogs'>,
  'date' | 'period' | 'subject' | 'studentIds' | 'authorId'
>;

function getPlanText({ subject, weekday }: SeedLesson): PlanText {
  const texts = PLAN_TEXTS[subject];
  if (!texts) throw new Error(`PLAN_TEXTS has no entry for subject "${subject}"`);
  return getItem(texts, (weekday - 1) % texts.length);
}

function getLessonFields(context: SeedContext, lesson: SeedLesson): LessonFields {
  const { date, period, subject, studentKeys, teacherId } = lesson;
  const studentIds = getSeedIds(context, studentKeys);
  return { date, period, subject, studentIds, authorId: teacherId };
}

export function getPlanId(lesson: Pick<SeedLesson, 'teacherId' | 'date' | 'period'>): string {
  return `${lesson.teacherId}-plan-${lesson.date}-${lesson.period}`;
}

/** Builds a plan for each of `lessons`, and a taught log for those before today. */
export function buildPlans(
  context: SeedContext,
  goals: readonly GoalDefinition[],
  lessons: readonly SeedLesson[],
): Drafts<'lessonPlans' | 'lessonLogs'> {
  const activeGoals = goals.filter(({ status = 'active' }) => status === 'active');
  const lessonPlans = lessons.map((lesson) => {
    const { activities, materials, evaluation } = getPlanText(lesson);
    return {
      ...getLessonFields(context, lesson),
      id: getPlanId(lesson),
      slotId: lesson.slotId,
      lessonSubject: lesson.subject,
      goalIds: activeGoals
        .filter((goal) => isGoalOfLesson(goal, lesson))
        .map(({ key }) => getSeedId(context, key)),
      activities,
      materials,
      evaluation,
    };
  });
  const lessonLogs = lessons
    .filter(({ date }) => date < context.today)
    .map((lesson, index) => ({
      ...getLessonFields(context, lesson),
      id: getSeedId(context, `log${index}`),
      absentStudentIds: getSeedIds(context, lesson.absentStudentKeys),
      taught: true,
      // The reflection is optional, so only every third log has one.
      reflection: index % 3 === 0 ? getPlanText(lesson).reflection : '',
    }));
  return { lessonPlans, lessonLogs };
}
