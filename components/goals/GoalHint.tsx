import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { AttentionReason } from '@/lib/goals/standing';
import { translate } from '@/locales/translate';

interface GoalHintProps {
  attention: AttentionReason | null;
  onMarkAchieved: () => void;
  onAddTeachingChange: () => void;
  onEditGoal: () => void;
}

/** Says why the goal needs its teacher, with the action that resolves it. */
export function GoalHint({
  attention,
  onMarkAchieved,
  onAddTeachingChange,
  onEditGoal,
}: GoalHintProps): ReactElement | null {
  switch (attention) {
    case 'readyToAchieve':
      return (
        <Banner
          tone="success"
          icon={Trophy}
          message={translate('goals.hints.readyToAchieve')}
          action={{ label: translate('goals.actions.markAchieved'), onPress: onMarkAchieved }}
        />
      );
    case 'reviewTeaching':
      return (
        <Banner
          tone="warning"
          icon={Lightbulb}
          message={translate('goals.hints.reviewTeaching')}
          action={{ label: translate('goals.hints.noteChange'), onPress: onAddTeachingChange }}
        />
      );
    case 'pastTarget':
      return (
        <Banner
          tone="warning"
          message={translate('goals.hints.pastTarget')}
          action={{ label: translate('goals.hints.moveTarget'), onPress: onEditGoal }}
        />
      );
    default:
      return null;
  }
}
