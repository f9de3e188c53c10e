import { addDays } from '@/lib/time/dates';
import { buildGoal, buildGoalEvaluation } from '@/test/support/builders';
import type { Level } from '@/types/primitives';

/** Its aim line reaches 2 on September 21 and 3 on October 11. */
export const goal = buildGoal({
  baseline: { date: '2026-09-01', level: 1 },
  targetDate: '2026-10-31',
});

export function buildScore(date: string, level: Level, createdAt = 0) {
  return buildGoalEvaluation({ id: `${date}-${createdAt}`, date, level, createdAt });
}

/** One evaluation per day from September 1. */
export function buildDailyScores(levels: Level[]) {
  return levels.map((level, index) => buildScore(addDays('2026-09-01', index), level));
}
