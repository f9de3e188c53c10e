import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { LIMITS } from '@/constants/limits';
import { isSchoolDay } from '@/lib/calendar/schoolDays';
import {
  createPlanLink,
  createStandaloneLesson,
  type DatedLesson,
  isSameSubject,
} from '@/lib/lessons/datedLesson';
import { sortByPosition } from '@/lib/lessons/lessonPosition';
import { addWeeks, getWeekDates } from '@/lib/time/dates';
import type { Fields } from '@/types/collections';
import type { IsoDate } from '@/types/primitives';
import type { Goal, LessonPlan } from '@/types/teaching';

import { findCorrespondingLesson } from './courseLessons';
import { filterReusableGoalIds, PLAN_SECTION_NAMES } from './planContent';
import { getPlannerEntry, listOwnPlans, type PlanningData } from './planner';

export interface PlanCopy {
  source: LessonPlan;
  target: DatedLesson;
}

export type SkipReason = 'noSchool' | 'noLesson' | 'alreadyPlanned';

export interface CopyPreview extends PlanCopy {
  /** Null when the copy will be created. */
  skipReason: SkipReason | null;
}

function previewCopy(data: PlanningData, source: LessonPlan, date: IsoDate): CopyPreview {
  const lesson = findCorrespondingLesson(data, source, date);
  const target = lesson ?? createStandaloneLesson({ ...source, date });
  if (!isSchoolDay(data.schedule, date)) return { source, target, skipReason: 'noSchool' };
  if (!lesson && source.slotId !== null) return { source, target, skipReason: 'noLesson' };
  const isPlanned = getPlannerEntry(data, target).plan !== null;
  return { source, target, skipReason: isPlanned ? 'alreadyPlanned' : null };
}

/** Of several copies with one target, keeps the one from the same period, or else the first. */
function skipDuplicateTargets(previews: readonly CopyPreview[]): CopyPreview[] {
  const copies = previews.filter(({ skipReason }) => skipReason === null);
  return previews.map((preview) => {
    if (preview.skipReason !== null) return preview;
    const link = createPlanLink(preview.target);
    const candidates = copies.filter(({ target }) => isEqual(createPlanLink(target), link));
    const keptCopy =
      candidates.find(({ source }) => source.period === link.period) ?? candidates[0];
    return preview === keptCopy ? preview : { ...preview, skipReason: 'noLesson' };
  });
}

/** One preview for each week after `source`, up to and including `endDate`. */
export function previewWeeklyRepeat(
  data: PlanningData,
  source: LessonPlan,
  endDate: IsoDate,
): CopyPreview[] {
  const previews: CopyPreview[] = [];
  for (let date = addWeeks(source.date, 1); date <= endDate; date = addWeeks(date, 1))
    previews.push(previewCopy(data, source, date));
  return previews;
}

/** The user's plans from Monday to Friday of the week before the week of `date`. */
export function listPreviousWeekPlans(data: PlanningData, date: IsoDate): LessonPlan[] {
  const dates = getWeekDates(addWeeks(date, -1));
  return sortByPosition(dates.flatMap((previousDate) => listOwnPlans(data, previousDate)));
}

/** One preview for each of the user's plans in the week before the week of `date`. */
export function previewWeekCopy(data: PlanningData, date: IsoDate): CopyPreview[] {
  return skipDuplicateTargets(
    listPreviousWeekPlans(data, date).map((plan) =>
      previewCopy(data, plan, addWeeks(plan.date, 1)),
    ),
  );
}

export function listIncludedCopies(previews: readonly CopyPreview[]): PlanCopy[] {
  return previews.filter(({ skipReason }) => skipReason === null);
}

/** The copy takes its date, period and students from `target`, and its content from `source`. */
export function buildCopyFields(
  { source, target }: PlanCopy,
  authorId: string,
  goalsById: ReadonlyMap<string, Goal>,
): Fields<'lessonPlans'> {
  const studentIds = target.studentIds.slice(0, LIMITS.planStudentCount);
  return {
    ...createPlanLink(target),
    ...pick(source, PLAN_SECTION_NAMES),
    subject: isSameSubject(source.lessonSubject, target.subject) ? source.subject : target.subject,
    studentIds,
    goalIds: filterReusableGoalIds(source.goalIds, studentIds, goalsById),
    authorId,
  };
}
