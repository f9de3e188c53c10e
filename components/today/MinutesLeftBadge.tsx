import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { formatDuration } from '@/lib/format/times';
import type { PeriodProgress } from '@/lib/schedule/currentPeriod';
import { translate } from '@/locales/translate';

export function MinutesLeftBadge({ progress }: { progress: PeriodProgress }): ReactElement {
  const duration = formatDuration(progress.minutesLeft);
  return <Badge variant="solid" label={translate('today.minutesLeft', { duration })} />;
}
