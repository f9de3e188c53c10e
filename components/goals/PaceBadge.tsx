import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { ToneName } from '@/constants/theme';
import type { Pace } from '@/lib/goals/progress';
import type { GoalStanding } from '@/lib/goals/standing';
import { translate } from '@/locales/translate';

const PACE_APPEARANCE: Record<Pace, { tone: ToneName; icon: LucideIcon }> = {
  onTrack: { tone: 'success', icon: Check },
  behindAim: { tone: 'warning', icon: Hourglass },
  reviewTeaching: { tone: 'orange', icon: Lightbulb },
};

/** The pace of an active goal, or the status of any other. */
export function PaceBadge({ standing }: { standing: GoalStanding }): ReactElement {
  const { goal, pace, attention, latestEvaluation } = standing;
  if (goal.status === 'achieved')
    return <Badge tone="success" icon={Trophy} label={translate('goals.statuses.achieved')} />;
  if (goal.status === 'dropped') return <Badge label={translate('goals.statuses.dropped')} />;
  // Pace refers to the latest evaluation's date, so an overdue goal can still be `onTrack`.
  if (attention === 'pastTarget')
    return <Badge tone="warning" icon={Hourglass} label={translate('goals.overdue')} />;
  if (pace) return <Badge {...PACE_APPEARANCE[pace]} label={translate(`goals.paces.${pace}`)} />;
  return (
    <Badge label={translate(latestEvaluation ? 'goals.notScoredSinceChange' : 'goals.notScored')} />
  );
}
