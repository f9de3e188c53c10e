import type { UseFormReturn } from 'react-hook-form';

import { type FormDraft, useDraftForm } from '@/hooks/data/useDraftForm';
import { useToast } from '@/hooks/ui/useToast';
import {
  getFormLink,
  isLessonOccupied,
  type PlanFormInput,
  type PlanFormOutput,
  planSchema,
} from '@/lib/plans/planForm';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

import { usePlanEdits } from './usePlanEdits';
import { usePlanningData } from './usePlanningData';

export type PlanFormHandle = UseFormReturn<PlanFormInput, unknown, PlanFormOutput>;

export type PlanDraft = FormDraft<PlanFormInput, LessonPlan>;

interface PlanFormState {
  form: PlanFormHandle;
  isNew: boolean;
  isDraftRestored: boolean;
  submitForm: () => Promise<void>;
}

export function usePlanForm(draftKey: string, initialState: PlanDraft): PlanFormState {
  const {
    form,
    base: basePlan,
    isDraftRestored,
    closeForm,
  } = useDraftForm(planSchema, draftKey, initialState);
  const data = usePlanningData();
  const { savePlan } = usePlanEdits();
  const { showToast } = useToast();

  const submitForm = form.handleSubmit(async (values) => {
    const link = getFormLink(values);
    if (link && isLessonOccupied(data, link, basePlan)) {
      form.setError(
        'period',
        { message: translate('plans.editor.lessonOccupied') },
        { shouldFocus: true },
      );
      return;
    }
    if (!(await savePlan(values, basePlan))) return;
    showToast(translate('plans.editor.saved'));
    closeForm();
  });

  return { form, isNew: basePlan === null, isDraftRestored, submitForm };
}
