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
