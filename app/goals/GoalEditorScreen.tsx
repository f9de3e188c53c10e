import { useState, type ReactElement } from 'react';

import { GoalFields } from '@/components/goals/GoalFields';
import { GoalLevelFields } from '@/components/goals/GoalLevelFields';
import { GoalSaveButton } from '@/components/goals/GoalSaveButton';
import { MissingGoalScreen } from '@/components/goals/MissingGoalScreen';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useDocument } from '@/hooks/data/useDocuments';
import { useHasSchoolLoaded } from '@/hooks/data/useHasSchoolLoaded';
import { useGoalActions } from '@/hooks/goals/useGoalActions';
import { useGoalForm } from '@/hooks/goals/useGoalForm';
import { useGoalScopes } from '@/hooks/goals/useGoalStandings';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { Goal } from '@/types/teaching';

export function GoalEditorScreen(): ReactElement {
  const { studentId, goalId } = useRouteParams<'GoalEditor'>();
  const loadStatus = useGoalScopes([studentId]);
  const goal = useDocument('goals', goalId);
  const student = useDocument('students', goalId ? goal?.studentId : studentId);
  const title = translate(goalId ? 'goals.editGoal' : 'goals.newGoal');

  // The form reads its default target date from the semesters once, on mount.
  const hasSchoolLoaded = useHasSchoolLoaded();
  if (!student || !hasSchoolLoaded)
    return (
      <MissingGoalScreen
        title={title}
        missingDocument={goalId ? 'goal' : 'student'}
        loadStatus={loadStatus}
      />
    );
  return <GoalEditor key={goalId ?? studentId} title={title} student={student} goal={goal} />;
}

function GoalEditor({
  title,
  student,
  goal,
}: {
  title: string;
  student: Student;
  goal?: Goal;
}): ReactElement {
  const goBack = useGoBack();
  const { showToast } = useToast();
  const { createGoal, updateGoal } = useGoalActions();
  const [baseGoal] = useState(goal);
  const form = useGoalForm(baseGoal);
  const { isDirty, isSubmitting } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async (content) => {
    const isStored = baseGoal
      ? await updateGoal(baseGoal, content)
      : (await createGoal(student.id, content)) !== null;
    if (!isStored) return;
    showToast(translate('goals.form.saved'));
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      title={title}
      subtitle={student.name}
      footer={
        <GoalSaveButton
          owner={student}
          label={translate('goals.form.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <GoalFields form={form} />
      </Card>
      <Card>
        <GoalLevelFields form={form} />
      </Card>
    </Screen>
  );
}
