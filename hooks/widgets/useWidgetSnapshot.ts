import { useMemo } from 'react';

import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useUserSchedule } from '@/hooks/schedule/useUserSchedule';
import { createWidgetSnapshot } from '@/lib/widgets/snapshot';
import type { WidgetSnapshot } from '@/types/widgets';

export function useWidgetSnapshot(): WidgetSnapshot | null {
  const userSchedule = useUserSchedule();
  const today = useSchoolDate();
  return useMemo(() => createWidgetSnapshot(userSchedule, today), [userSchedule, today]);
}
