import { GOAL_STATUSES } from '@/constants/enums';
import type { Goal } from '@/types/teaching';

import { ATTENTION_REASONS, type AttentionReason, type GoalStanding } from './standing';

export interface CaseloadSection {
  key: AttentionReason | Goal['status'];
  data: GoalStanding[];
}

/** Each goal appears once: under its attention reason, or else under its status. */
export function groupCaseload(standings: readonly GoalStanding[]): CaseloadSection[] {
  return [...ATTENTION_REASONS, ...GOAL_STATUSES]
    .map((key) => ({
      key,
      data: standings.filter(({ attention, goal }) => (attention ?? goal.status) === key),
    }))
    .filter(({ data }) => data.length > 0);
}
