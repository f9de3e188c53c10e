import { sortBy } from 'es-toolkit/array/sortBy';

import type { IsoDate } from '@/types/primitives';
import type { Goal, GoalEvaluation, TeachingChange } from '@/types/teaching';

import { sortEvaluations } from './evaluations';

export interface NumberedChange extends TeachingChange {
  /** One-based position in date order. */
  number: number;
  /** Index in `goal.teachingChanges`. */
  index: number;
}

export type HistoryEntry = { key: string; date: IsoDate } & (
  | { kind: 'evaluation'; evaluation: GoalEvaluation }
  | { kind: 'teachingChange'; change: NumberedChange }
);

export function listTeachingChanges(goal: Pick<Goal, 'teachingChanges'>): NumberedChange[] {
  const indexedChanges = goal.teachingChanges.map((change, index) => ({ ...change, index }));
  return sortBy(indexedChanges, ['date']).map((change, position) => ({
    ...change,
    number: position + 1,
  }));
}

/** Newest first. A teaching change counts as older than the evaluations of its date. */
export function listGoalHistory(
  goal: Goal,
  evaluations: readonly GoalEvaluation[],
): HistoryEntry[] {
  const changeEntries = listTeachingChanges(goal).map((change): HistoryEntry => ({
    kind: 'teachingChange',
    key: `change-${change.index}`,
    date: change.date,
    change,
  }));
  const evaluationEntries = sortEvaluations(evaluations).map((evaluation): HistoryEntry => ({
    kind: 'evaluation',
    key: evaluation.id,
    date: evaluation.date,
    evaluation,
  }));
  return sortBy([...changeEntries, ...evaluationEntries], ['date']).reverse();
}
