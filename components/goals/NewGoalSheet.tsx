import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useGoalActions } from '@/hooks/goals/useGoalActions';
import { useGoalForm } from '@/hooks/goals/useGoalForm';
import { useToast } from '@/hooks/ui/useToast';
import type { GoalContent } from '@/lib/goals/goalForm';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

import { GoalFields } from './GoalFields';
import { GoalLevelFields } from './GoalLevelFields';
import { GoalSaveButton } from './GoalSaveButton';

interface NewGoalSheetProps {
  student: Student;
  initialContent?: Partial<GoalContent>;
  onClose: () => void;
  /** Called before `onClose`. */
  onCreated?: (goalId: string) => void;
}

export function NewGoalSheet({
  student,
  initialContent,
  onClose,
  onCreated,
}: NewGoalSheetProps): ReactElement {
  const { createGoal } = useGoalActions();
  const { showToast } = useToast();
  const form = useGoalForm(initialContent);
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (content) => {
    const goalId = await createGoal(student.id, content);
    if (!goalId) return;
    showToast(translate('goals.form.saved'));
    onCreated?.(goalId);
    onClose();
  });

  return (
    <Sheet
      title={translate('goals.newGoal')}
      subtitle={student.name}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <GoalSaveButton
          owner={student}
          label={translate('goals.form.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <GoalFields form={form} />
      <GoalLevelFields form={form} />
    </Sheet>
  );
}
