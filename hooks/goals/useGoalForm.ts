import {
  createGoalSchema,
  getGoalFormValues,
  type GoalContent,
  type GoalFormValues,
} from '@/lib/goals/goalForm';

import { useCalendar } from '../schedule/useCalendar';
import { useSchoolDate } from '../schedule/useSchoolClock';
import { useCrossFieldForm, type CrossFieldForm } from '../ui/useCrossFieldForm';

export type GoalForm = CrossFieldForm<GoalFormValues, GoalContent>;

/** Without `initialContent.targetDate`, the target defaults to the end of the active semester. */
export function useGoalForm(initialContent: Partial<GoalContent> = {}): GoalForm {
  const today = useSchoolDate();
  const semesterEnd = useCalendar().activeSemester?.endDate;
  const defaultTargetDate = semesterEnd && semesterEnd > today ? semesterEnd : undefined;
  const targetDate = initialContent.targetDate ?? defaultTargetDate;
  return useCrossFieldForm(
    createGoalSchema(today, initialContent.targetDate),
    getGoalFormValues({ ...initialContent, targetDate }, today),
  );
}
