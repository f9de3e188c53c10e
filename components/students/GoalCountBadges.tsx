import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import type { ToneName } from '@/constants/theme';
import { useGoalStandings } from '@/hooks/goals/useGoalStandings';
import { countActiveGoals, GOAL_GROUPS, type GoalGroup } from '@/lib/students/goalCounts';
import { translate } from '@/locales/translate';

const GROUP_TONES: Record<GoalGroup, ToneName> = {
  readyToAchieve: 'brand',
  onTrack: 'success',
  needsAttention: 'warning',
  notScored: 'neutral',
};

/** Summarizes the student's active goals. Renders nothing when the device holds none. */
export function GoalCountBadges({ studentId }: { studentId: string }): ReactElement | null {
  const counts = countActiveGoals(useGoalStandings(studentId));
  const groups = GOAL_GROUPS.filter((group) => group in counts);
  if (groups.length === 0) return null;
  return (
    <Row wrap gap={6}>
      {groups.map((group) => (
        <Badge
          key={group}
          tone={GROUP_TONES[group]}
          label={translate(`students.goalCounts.${group}`, { count: counts[group] ?? 0 })}
        />
      ))}
    </Row>
  );
}
