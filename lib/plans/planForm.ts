import { pick } from 'es-toolkit/object';
import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import {
  createPlanLink,
  type DatedLesson,
  isPlanOfLesson,
  type PlanLink,
} from '@/lib/lessons/datedLesson';
import { getWeekday, isIsoDate } from '@/lib/time/dates';
import {
  createDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';
import type { LessonPlan } from '@/types/teaching';

import { PLAN_SECTION_NAMES } from './planContent';
import { listOwnPlans, type PlanningData, resolvePlanLesson } from './planner';

const { planStudentCount, planGoalCount } = LIMITS;

const dateSchema = createDateSchema();
const sectionSchema = createOptionalTextSchema(LIMITS.longTextLength);

export const planSchema = z.object({
  // The planner shows only Monday to Friday.
  date: dateSchema.check(
    z.refine(
      (date) => !isIsoDate(date) || getWeekday(date) !== null,
      translate('plans.editor.weekdayRequired'),
    ),
  ),
  period: z.nullable(z.number()),
  slotId: z.nullable(z.string()),
  /** Empty until a scheduled lesson is selected. */
  lessonSubject: z.string(),
  subject: createRequiredTextSchema(
    LIMITS.shortTextLength,
    translate('plans.editor.subjectRequired'),
  ),
  studentIds: z
    .array(z.string())
    .check(
      z.maxLength(
        planStudentCount,
        translate('plans.editor.studentLimit', { limit: planStudentCount }),
      ),
    ),
  goalIds: z
    .array(z.string())
    .check(
      z.maxLength(planGoalCount, translate('plans.editor.goalLimit', { limit: planGoalCount })),
    ),
  activities: sectionSchema,
  materials: sectionSchema,
  evaluation: sectionSchema,
});

export type PlanFormInput = z.input<typeof planSchema>;
export type PlanFormOutput = z.output<typeof planSchema>;

export const LINK_FIELD_NAMES = [
  'date',
  'period',
  'slotId',
  'lessonSubject',
  'subject',
  'studentIds',
] as const;

type LinkInput = Pick<PlanFormInput, (typeof LINK_FIELD_NAMES)[number]>;

export function getBlankFormValues(date: IsoDate): PlanFormInput {
  return {
    date,
    period: null,
    slotId: null,
    lessonSubject: '',
    subject: '',
    studentIds: [],
    goalIds: [],
    activities: '',
    materials: '',
    evaluation: '',
  };
}

export function getLessonFormValues(lesson: DatedLesson): PlanFormInput {
  return { ...getBlankFormValues(lesson.date), ...createPlanLink(lesson), subject: lesson.subject };
}

export function getPlanFormValues(plan: LessonPlan): PlanFormInput {
  return pick(plan, [...LINK_FIELD_NAMES, ...PLAN_SECTION_NAMES, 'goalIds']);
}

/** Null while `values.date` is empty or invalid. */
export function getFormLink(values: LinkInput): PlanLink | null {
  const { data: date } = dateSchema.safeParse(values.date);
  if (!date) return null;
  const { period, slotId, studentIds } = values;
  return {
    date,
    period,
    slotId,
    studentIds,
    lessonSubject: values.lessonSubject || values.subject,
  };
}

/** True when `link` moves `basePlan`, or adds a new plan, to a lesson that the user has planned. */
export function isLessonOccupied(
  data: PlanningData,
  link: PlanLink,
  basePlan: LessonPlan | null,
): boolean {
  const lesson = resolvePlanLesson(data, link);
  if (!lesson.scheduled) return false;
  const plans = listOwnPlans(data, link.date).filter((plan) => isPlanOfLesson(plan, lesson));
  return plans.length > 0 && plans.every((plan) => plan.id !== basePlan?.id);
}
