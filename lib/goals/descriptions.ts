import { HIGHEST_LEVEL } from '@/constants/enums';
import { formatDate, formatRelativeDate, type DateFormat } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';
import type { Goal, GoalEvaluation } from '@/types/teaching';

import { isAtHighestLevel } from './achievement';
import { sortEvaluations } from './evaluations';
import { getLevelLabel } from './levels';
import type { GoalStanding } from './standing';

const EVIDENCE_EVALUATION_COUNT = 3;

/** Goals often span a year, so a date outside the current year includes its year. */
function getGoalDateFormat(date: IsoDate, today: IsoDate): DateFormat {
  return date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear';
}

export function formatHistoryDate(date: IsoDate, today: IsoDate): string {
  return formatRelativeDate(date, today, getGoalDateFormat(date, today));
}

function describeDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return translate('goals.deadline.dueToday');
  return daysLeft > 0
    ? translate('goals.deadline.daysLeft', { count: daysLeft })
    : translate('goals.deadline.daysOver', { count: -daysLeft });
}

/** For example "Target Oct 30 · 17 days left", or "Achieved Oct 2". */
export function describeDeadline({ goal, daysLeft }: GoalStanding, today: IsoDate): string {
  const isoDate = goal.achievedDate ?? goal.targetDate;
  const date = formatDate(isoDate, getGoalDateFormat(isoDate, today));
  if (goal.status === 'achieved') return translate('goals.deadline.achieved', { date });
  const target = translate('goals.deadline.target', { date });
  return goal.status === 'active' ? `${target} · ${describeDaysLeft(daysLeft)}` : target;
}

/** Null for an evaluation that was not given in a lesson. */
export function describeEvaluationLesson({ subject, period }: GoalEvaluation): string | null {
  return period === null ? null : translate('goals.evaluation.lesson', { subject, period });
}

/** The last three evaluations, with a summary such as "2 of the last 3 at Independent". */
export function getAchievementEvidence(
  goal: Goal,
  evaluations: readonly GoalEvaluation[],
): { recentEvaluations: GoalEvaluation[]; summary: string } {
  const recentEvaluations = sortEvaluations(evaluations).slice(-EVIDENCE_EVALUATION_COUNT);
  const summary = translate('goals.achievedPrompt.evidence', {
    count: recentEvaluations.length,
    topCount: recentEvaluations.filter(isAtHighestLevel).length,
    label: getLevelLabel(goal, HIGHEST_LEVEL),
  });
  return { recentEvaluations, summary };
}
