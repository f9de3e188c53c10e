import { compact } from 'es-toolkit/array/compact';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { useGoalActions } from '@/hooks/goals/useGoalActions';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import type { Goal } from '@/types/teaching';

interface GoalMenuProps {
  goal: Goal;
  /** When false, the menu offers only copying. */
  canEditGoal: boolean;
  onEditGoal: () => void;
  onCopyGoal: () => void;
  onAchieved: () => void;
  onClose: () => void;
}

export function GoalMenu({
  goal,
  canEditGoal,
  onEditGoal,
  onCopyGoal,
  onAchieved,
  onClose,
}: GoalMenuProps): ReactElement {
  const { setGoalStatus } = useGoalActions();
  const { showToast } = useToast();
  const canCloseGoal = canEditGoal && goal.status === 'active';

  async function markAchieved(): Promise<void> {
    if (await setGoalStatus(goal, 'achieved')) onAchieved();
  }

  async function dropGoal(): Promise<void> {
    if (await setGoalStatus(goal, 'dropped')) showToast(translate('goals.dropped'));
  }

  return (
    <ActionMenu
      title={translate('goals.title')}
      subtitle={goal.text}
      onClose={onClose}
      actions={compact([
        canEditGoal && { icon: Pencil, label: translate('goals.editGoal'), onPress: onEditGoal },
        { icon: Copy, label: translate('goals.actions.copy'), onPress: onCopyGoal },
        canCloseGoal && {
          icon: Trophy,
          label: translate('goals.actions.markAchieved'),
          onPress: markAchieved,
        },
        canCloseGoal && {
          icon: CircleMinus,
          label: translate('goals.actions.drop'),
          description: translate('goals.actions.dropDescription'),
          onPress: dropGoal,
        },
      ])}
    />
  );
}
