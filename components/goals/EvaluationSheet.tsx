import type { ReactElement } from 'react';

import { FormDateField } from '@/components/forms/FormDateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFieldBinding } from '@/components/forms/useFieldBinding';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import type { EvaluationActions } from '@/hooks/goals/useEvaluationActions';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { formatDate } from '@/lib/format/dates';
import { describeEvaluationLesson } from '@/lib/goals/descriptions';
import { createEvaluationSchema } from '@/lib/goals/historyForms';
import type { GoalStanding } from '@/lib/goals/standing';
import { translate } from '@/locales/translate';
import type { GoalEvaluation } from '@/types/teaching';

import { DeleteEntryButton } from './DeleteEntryButton';
import { GoalSaveButton } from './GoalSaveButton';
import { LevelField } from './LevelField';

interface EvaluationSheetProps {
  standing: GoalStanding;
  /** The evaluation to correct, as it was when the sheet opened. Omit it to add one. */
  evaluation?: GoalEvaluation;
  actions: EvaluationActions;
  onClose: () => void;
}

export function EvaluationSheet({
  standing: { goal, latestEvaluation },
  evaluation,
  actions,
  onClose,
}: EvaluationSheetProps): ReactElement {
  const today = useSchoolDate();
  const { control, handleSubmit, formState } = useSchemaForm(createEvaluationSchema(today), {
    level: evaluation?.level ?? null,
    comment: evaluation?.comment ?? '',
    date: evaluation?.date ?? today,
  });
  const levelProps = useFieldBinding(control, 'level').valueProps;
  const previousLevel = evaluation ? null : (latestEvaluation?.level ?? null);
  const lesson = evaluation && describeEvaluationLesson(evaluation);

  const submitForm = handleSubmit(async (content) => {
    const isStored = evaluation
      ? await actions.updateEvaluation(evaluation, content)
      : await actions.createEvaluation(goal, content);
    if (isStored) onClose();
  });

  async function deleteEvaluation(base: GoalEvaluation): Promise<void> {
    if (await actions.deleteEvaluation(base)) onClose();
  }

  return (
    <Sheet
      title={translate(evaluation ? 'goals.evaluation.edit' : 'goals.evaluation.add')}
      subtitle={goal.text}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <GoalSaveButton
          owner={evaluation}
          label={translate('goals.evaluation.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <LevelField {...levelProps} goal={goal} previousLevel={previousLevel} />
      <FormTextField
        control={control}
        name="comment"
        label={translate('goals.evaluation.comment')}
        multiline
      />
      {/* The date is part of a lesson evaluation's id, so it is immutable. */}
      {lesson ? (
        <AppText variant="caption">
          {translate('goals.evaluation.lessonDate', { date: formatDate(evaluation.date), lesson })}
        </AppText>
      ) : (
        <FormDateField
          control={control}
          name="date"
          label={translate('goals.evaluation.date')}
          max={today}
        />
      )}
      {evaluation && (
        <DeleteEntryButton
          kind="evaluation"
          owner={evaluation}
          onDelete={() => deleteEvaluation(evaluation)}
        />
      )}
    </Sheet>
  );
}
