import { countBy } from 'es-toolkit/array/countBy';

import type { GoalStanding } from '@/lib/goals/standing';

export const GOAL_GROUPS = ['readyToAchieve', 'onTrack', 'needsAttention', 'notScored'] as const;

export type GoalGroup = (typeof GOAL_GROUPS)[number];

function getGoalGroup({ attention, pace }: GoalStanding): GoalGroup {
  if (attention === 'readyToAchieve') return 'readyToAchieve';
  if (attention !== null || pace === 'behindAim') return 'needsAttention';
  return pace === 'onTrack' ? 'onTrack' : 'notScored';
}

export function countActiveGoals(
  standings: readonly GoalStanding[],
): Partial<Record<GoalGroup, number>> {
  return countBy(
    standings.filter(({ goal }) => goal.status === 'active'),
    getGoalGroup,
  );
}
