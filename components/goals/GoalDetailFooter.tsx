import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { useGoalActions } from '@/hooks/goals/useGoalActions';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { Goal } from '@/types/teaching';

import { GoalSaveButton } from './GoalSaveButton';

interface GoalDetailFooterProps {
  student: Student;
  goal: Goal;
  onAddEvaluation: () => void;
}

export function GoalDetailFooter({
  student,
  goal,
  onAddEvaluation,
}: GoalDetailFooterProps): ReactElement {
  const { offerReopening } = useGoalActions();
  if (goal.status === 'active')
    return (
      <GoalSaveButton
        icon={Plus}
        label={translate('goals.evaluation.add')}
        onPress={onAddEvaluation}
      />
    );
  return (
    <GoalSaveButton
      owner={student}
      variant="secondary"
      icon={RotateCcw}
      label={translate('goals.actions.reopen')}
      onPress={() => offerReopening(goal, { message: translate('goals.reopenPrompt.message') })}
    />
  );
}
