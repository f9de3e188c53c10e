import { sortBy } from 'es-toolkit/array/sortBy';

import { GOAL_STATUSES } from '@/constants/enums';
import { getDaysBetween } from '@/lib/time/dates';
import { getZonedDateTime } from '@/lib/time/zones';
import type { IsoDate } from '@/types/primitives';
import type { Goal, GoalEvaluation } from '@/types/teaching';

import { isAtHighestLevel } from './achievement';
import { getAchievementRate, sortEvaluations } from './evaluations';
import { getPace, getTrend, type Pace, type Trend } from './progress';

const UNSCORED_DAY_LIMIT = 14;

/** Why an active goal needs its teacher, highest priority first. */
export const ATTENTION_REASONS = [
  'readyToAchieve',
  'reviewTeaching',
  'pastTarget',
  'unscored',
] as const;

export type AttentionReason = (typeof ATTENTION_REASONS)[number];

/** A goal with everything that is derived from its evaluations. */
export interface GoalStanding {
  goal: Goal;
  /** Oldest first. */
  evaluations: GoalEvaluation[];
  latestEvaluation: GoalEvaluation | null;
  rate: number | null;
  pace: Pace | null;
  trend: Trend | null;
  /** Negative after the target date. */
  daysLeft: number;
  /** Days since the latest evaluation, or since the goal's creation when it has none. */
  unscoredDayCount: number;
  attention: AttentionReason | null;
}

export interface StandingContext {
  today: IsoDate;
  timeZone: string;
}

function getAttentionReason(standing: Omit<GoalStanding, 'attention'>): AttentionReason | null {
  if (standing.goal.status !== 'active') return null;
  if (isAtHighestLevel(standing.latestEvaluation)) return 'readyToAchieve';
  if (standing.pace === 'reviewTeaching') return 'reviewTeaching';
  if (standing.daysLeft < 0) return 'pastTarget';
  return standing.unscoredDayCount >= UNSCORED_DAY_LIMIT ? 'unscored' : null;
}

export function getGoalStanding(
  goal: Goal,
  unsortedEvaluations: readonly GoalEvaluation[],
  { today, timeZone }: StandingContext,
): GoalStanding {
  const evaluations = sortEvaluations(unsortedEvaluations);
  const latestEvaluation = evaluations.at(-1) ?? null;
  const lastActivityDate =
    latestEvaluation?.date ?? getZonedDateTime(goal.createdAt, timeZone).date;
  const standing = {
    goal,
    evaluations,
    latestEvaluation,
    rate: getAchievementRate(evaluations),
    pace: getPace(goal, evaluations),
    trend: getTrend(goal, evaluations),
    daysLeft: getDaysBetween(today, goal.targetDate),
    unscoredDayCount: getDaysBetween(lastActivityDate, today),
  };
  return { ...standing, attention: getAttentionReason(standing) };
}

/** Sorted by status and then by target date, so that a score does not reorder the list. */
export function listGoalStandings(
  goals: readonly Goal[],
  evaluationsByGoalId: Readonly<Record<string, readonly GoalEvaluation[]>>,
  context: StandingContext,
): GoalStanding[] {
  const getStatusIndex = ({ status }: Goal): number => GOAL_STATUSES.indexOf(status);
  return sortBy(goals, [getStatusIndex, 'targetDate', 'createdAt', 'id']).map((goal) =>
    getGoalStanding(goal, evaluationsByGoalId[goal.id] ?? [], context),
  );
}
