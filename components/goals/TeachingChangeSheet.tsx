import { useState, type ReactElement } from 'react';

import { FormDateField } from '@/components/forms/FormDateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { LIMITS } from '@/constants/limits';
import { useGoalActions } from '@/hooks/goals/useGoalActions';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import type { NumberedChange } from '@/lib/goals/history';
import { createTeachingChangeSchema } from '@/lib/goals/historyForms';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { Goal, TeachingChange } from '@/types/teaching';

import { DeleteEntryButton } from './DeleteEntryButton';
import { GoalSaveButton } from './GoalSaveButton';

interface TeachingChangeSheetProps {
  student: Student;
  goal: Goal;
  /** The change to edit. Omit it to add one. */
  change?: NumberedChange;
  onClose: () => void;
}

export function TeachingChangeSheet({
  student,
  goal,
  change,
  onClose,
}: TeachingChangeSheetProps): ReactElement {
  const today = useSchoolDate();
  const { updateGoal } = useGoalActions();
  const [baseGoal] = useState(goal);
  const { control, handleSubmit, formState } = useSchemaForm(createTeachingChangeSchema(today), {
    note: change?.note ?? '',
    date: change?.date ?? today,
  });
  const otherChanges = baseGoal.teachingChanges.filter((_, index) => index !== change?.index);
  const title = translate('goals.teachingChange.title');

  async function saveChanges(teachingChanges: TeachingChange[]): Promise<void> {
    if (await updateGoal(baseGoal, { teachingChanges })) onClose();
  }

  if (otherChanges.length >= LIMITS.teachingChangeCount) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Banner
          message={translate('goals.teachingChange.limitReached', {
            limit: LIMITS.teachingChangeCount,
          })}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={translate('goals.teachingChange.explanation')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <GoalSaveButton
          owner={student}
          label={translate('goals.teachingChange.save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit((values) => saveChanges([...otherChanges, values]))}
        />
      }
    >
      <FormTextField
        control={control}
        name="note"
        label={translate('goals.teachingChange.note')}
        placeholder={translate('goals.teachingChange.notePlaceholder')}
        multiline
      />
      <FormDateField
        control={control}
        name="date"
        label={translate('goals.evaluation.date')}
        max={today}
      />
      {change && (
        <DeleteEntryButton
          kind="teachingChange"
          owner={student}
          onDelete={() => saveChanges(otherChanges)}
        />
      )}
    </Sheet>
  );
}
