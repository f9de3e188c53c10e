import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { getLevelLabel } from '@/lib/goals/levels';
import { formatLevelChange, formatPreviousLevel } from '@/lib/lessons/previousEvaluation';
import type { Level } from '@/types/primitives';
import type { Goal } from '@/types/teaching';

interface ScoreCaptionProps {
  goal: Goal;
  level: Level | null;
  previousLevel: Level | null;
}

export function ScoreCaption({ goal, level, previousLevel }: ScoreCaptionProps): ReactElement {
  if (level === null)
    return (
      <AppText variant="caption" flex>
        {formatPreviousLevel(goal, previousLevel)}
      </AppText>
    );
  return (
    <AppText variant="caption" flex>
      <AppText variant="caption" weight="heavy" color="heading">
        {getLevelLabel(goal, level)}
      </AppText>
      {` · ${formatLevelChange(level, previousLevel)}`}
    </AppText>
  );
}
