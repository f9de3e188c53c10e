import { LEVELS } from '@/constants/enums';
import { translate } from '@/locales/translate';
import type { Level } from '@/types/primitives';
import type { Goal } from '@/types/teaching';

export function getDefaultLevelLabel(level: Level): string {
  return translate(`goals.defaultLevels.${level}`);
}

/** The goal's own wording for `level`, or the default when that is missing or blank. */
export function getLevelLabel(goal: Pick<Goal, 'levelLabels'>, level: Level): string {
  return goal.levelLabels?.[level]?.trim() || getDefaultLevelLabel(level);
}

/** For the chart's axis: the goal's own wording, or an abbreviation of the default. */
export function getShortLevelLabel(goal: Pick<Goal, 'levelLabels'>, level: Level): string {
  return goal.levelLabels?.[level]?.trim() || translate(`goals.shortLevels.${level}`);
}

/** The number and the wording, as in "3, Verbal cue". */
export function formatLevel(goal: Pick<Goal, 'levelLabels'>, level: Level): string {
  return translate('goals.levelWithLabel', { level, label: getLevelLabel(goal, level) });
}

export function getLevelOptions(
  goal: Pick<Goal, 'levelLabels'>,
): { value: Level; label: string }[] {
  return LEVELS.map((level) => ({ value: level, label: formatLevel(goal, level) }));
}
