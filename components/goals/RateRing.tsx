import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/ui/ProgressRing';
import type { ToneName } from '@/constants/theme';
import type { GoalStanding } from '@/lib/goals/standing';
import { translate } from '@/locales/translate';
import type { Goal } from '@/types/teaching';

export const STATUS_TONES: Record<Goal['status'], ToneName> = {
  active: 'brand',
  achieved: 'success',
  dropped: 'neutral',
};

export function RateRing({
  standing: { goal, rate },
  size,
}: {
  standing: GoalStanding;
  size?: number;
}): ReactElement {
  return (
    <ProgressRing
      fraction={(rate ?? 0) / 100}
      label={rate === null ? translate('goals.noRate') : translate('goals.rateWithValue', { rate })}
      text={rate === null ? '–' : undefined}
      tone={STATUS_TONES[goal.status]}
      size={size}
    />
  );
}
