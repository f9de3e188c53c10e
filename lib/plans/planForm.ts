import { pick } from 'es-toolkit/object/pick';
import * as v from 'valibot';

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
import { parseOrNull } from '@/lib/validation/parseOrNull';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';
import type { LessonPlan } from '@/types/teaching';

import { PLAN_SECTION_NAMES } from './planContent';
import { listOwnPlans, type PlanningData, resolvePlanLesson } from './planner';

const { planStudentCount, planGoalCount } = LIMITS;

const dateSchema = createDateSchema();
const sectionSchema = createOptionalTextSchema(LIMITS.longTextLength);

export const planSchema = v.object({
  // The planner shows only Monday to Friday.
  date: v.pipe(
    dateSchema,
    v.check(
      (date) => !isIsoDate(date) || getWeekday(date) !== null,
      translate('plans.editor.weekdayRequired'),
    ),
  ),
  period: v.nullable(v.number()),
  slotId: v.nullable(v.string()),
  /** Empty until a scheduled lesson is selected. */
  lessonSubject: v.string(),
  subject: createRequiredTextSchema(
    LIMITS.shortTextLength,
    translate('plans.editor.subjectRequired'),
  ),
  studentIds: v.pipe(
    v.array(v.string()),
    v.maxLength(
      planStudentCount,
      translate('plans.editor.studentLimit', { limit: planStudentCount }),
    ),
  ),
  goalIds: v.pipe(
    v.array(v.string()),
    v.maxLength(planGoalCount, translate('plans.editor.goalLimit', { limit: planGoalCount })),
  ),
  activities: sectionSchema,
  materials: sectionSchema,
  evaluation: sectionSchema,
});

export type PlanFormInput = v.InferInput<typeof planSchema>;
export type PlanFormOutput = v.InferOutput<typeof planSchema>;

const LINK_FIELD_NAMES = [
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
  const date = parseOrNull(dateSchema, values.date);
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
