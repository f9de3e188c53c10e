import { type ReactElement, useState } from 'react';

import { FormTextField } from '@/components/forms/FormTextField';
import { useFieldBinding } from '@/components/forms/useFieldBinding';
import { LevelField } from '@/components/goals/LevelField';
import { PlanReadOnlyLine } from '@/components/plans/PlanReadOnlyLine';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { LessonScoring } from '@/hooks/lessons/useLessonScoring';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { scoreSchema } from '@/lib/goals/historyForms';
import type { GoalScore } from '@/lib/lessons/scoring';
import { translate } from '@/locales/translate';
import type { Level } from '@/types/primitives';

interface ScoreCommentSheetProps {
  score: GoalScore;
  previousLevel: Level | null;
  /** Null when write access was lost while the sheet was open. */
  scoring: LessonScoring | null;
  onClose: () => void;
}

export function ScoreCommentSheet({
  score,
  previousLevel,
  scoring,
  onClose,
}: ScoreCommentSheetProps): ReactElement {
  const [baseScore] = useState(score);
  const { goal, evaluation } = baseScore;
  const { control, handleSubmit, formState } = useSchemaForm(scoreSchema, {
    level: evaluation?.level ?? null,
    comment: evaluation?.comment ?? '',
  });
  const levelProps = useFieldBinding(control, 'level').valueProps;

  const submitForm = handleSubmit(async (fields) => {
    if (await scoring?.saveScore(baseScore, fields)) onClose();
  });

  return (
    <Sheet
      title={translate('lessons.score.sheetTitle')}
      subtitle={goal.text}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        scoring ? (
          <Button
            label={translate('common.save')}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        ) : (
          <PlanReadOnlyLine />
        )
      }
    >
      <LevelField {...levelProps} goal={goal} previousLevel={previousLevel} />
      <FormTextField
        multiline
        autoFocus={evaluation !== null}
        control={control}
        name="comment"
        label={translate('lessons.score.comment')}
      />
    </Sheet>
  );
}
