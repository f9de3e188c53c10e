import type { UseFormReturn } from 'react-hook-form';

import {
  createGoalSchema,
  getGoalFormValues,
  type GoalContent,
  type GoalFormValues,
} from '@/lib/goals/goalForm';

import { useCalendar } from '../schedule/useCalendar';
import { useSchoolDate } from '../schedule/useSchoolClock';
import { useZodForm } from '../ui/useZodForm';

export type GoalForm = UseFormReturn<GoalFormValues, unknown, GoalContent>;

/** Without `initialContent.targetDate`, the target defaults to the end of the active semester. */
export function useGoalForm(initialContent: Partial<GoalContent> = {}): GoalForm {
  const today = useSchoolDate();
  const semesterEnd = useCalendar().activeSemester?.endDate;
  const defaultTargetDate = semesterEnd && semesterEnd > today ? semesterEnd : undefined;
  const targetDate = initialContent.targetDate ?? defaultTargetDate;
  return useZodForm(
    createGoalSchema(today, initialContent.targetDate),
    getGoalFormValues({ ...initialContent, targetDate }, today),
  );
}
