import { useState } from 'react';

import { useDocument } from '@/hooks/data/useDocuments';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { createDatedLesson, isPlanOfLesson } from '@/lib/lessons/datedLesson';
import { getBlankFormValues, getLessonFormValues, getPlanFormValues } from '@/lib/plans/planForm';
import { listOwnPlans, type PlanningData } from '@/lib/plans/planner';
import { findLesson } from '@/lib/schedule/lessons';
import { isIsoDate } from '@/lib/time/dates';
import type { IsoDate } from '@/types/primitives';
import type { RootParamList } from '@/types/routes';
import type { LessonPlan } from '@/types/teaching';

import { useIsPlanningDataLoading } from './useIsPlanningDataLoading';
import type { PlanDraft } from './usePlanForm';
import { usePlanningData } from './usePlanningData';

export interface PlanEditorSource {
  draftKey: string;
  initialState: PlanDraft;
}

function createPlanSource(plan: LessonPlan): PlanEditorSource {
  return {
    draftKey: `plan:${plan.id}`,
    initialState: { values: getPlanFormValues(plan), base: plan },
  };
}

function createLessonSource(data: PlanningData, date: IsoDate, slotId?: string): PlanEditorSource {
  const scheduledLesson = slotId ? findLesson(data.schedule, date, slotId) : null;
  const lesson = scheduledLesson && createDatedLesson(date, scheduledLesson);
  const existingPlan =
    lesson && listOwnPlans(data, date).find((plan) => isPlanOfLesson(plan, lesson));
  if (existingPlan) return createPlanSource(existingPlan);
  const values = lesson ? getLessonFormValues(lesson) : getBlankFormValues(date);
  return {
    draftKey: slotId ? `plan:${date}:${slotId}` : 'plan:new',
    initialState: { values, base: null },
  };
}

/**
 * Resolves the route's parameters once, so that the form stays open when its plan or slot changes.
 * `source` is null while loading and when `params.planId` is unknown.
 */
export function usePlanEditorSource(params: RootParamList['PlanEditor']): {
  source: PlanEditorSource | null;
  isLoading: boolean;
} {
  const data = usePlanningData();
  const today = useSchoolDate();
  const plan = useDocument('lessonPlans', params.planId);
  const date = params.date && isIsoDate(params.date) ? params.date : today;
  const isLoading = useIsPlanningDataLoading([plan?.date ?? date]);
  const [source, setSource] = useState<PlanEditorSource | null>(null);

  if (!source && !isLoading) {
    if (plan) setSource(createPlanSource(plan));
    else if (!params.planId) setSource(createLessonSource(data, date, params.slotId));
  }
  return { source, isLoading };
}
