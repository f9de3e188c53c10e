import {
  createGoalSchema,
  getGoalFormValues,
  type GoalContent,
  type GoalFormValues,
} from '@/lib/goals/goalForm';
import { findUnfinishedSemester } from '@/lib/semesters/semesterStatus';
import { addDays } from '@/lib/time/dates';

import { useCalendar } from '../schedule/useCalendar';
import { useSchoolDate } from '../schedule/useSchoolClock';
import { useCrossFieldForm, type CrossFieldForm } from '../ui/useCrossFieldForm';

export type GoalForm = CrossFieldForm<GoalFormValues, GoalContent>;

/** Without `initialContent.targetDate`, the target defaults to the next semester end after today. */
export function useGoalForm(initialContent: Partial<GoalContent> = {}): GoalForm {
  const today = useSchoolDate();
  const semester = findUnfinishedSemester(useCalendar(), addDays(today, 1));
  const targetDate = initialContent.targetDate ?? semester?.endDate;
  return useCrossFieldForm(
    createGoalSchema(today, initialContent.targetDate),
    getGoalFormValues({ ...initialContent, targetDate }, today),
  );
}
