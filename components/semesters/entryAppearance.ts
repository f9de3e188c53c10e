import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Sun from 'lucide-react-native/icons/sun';

import type { ToneName } from '@/constants/theme';
import type { CalendarDay } from '@/types/calendar';

export interface EntryAppearance {
  icon: LucideIcon;
  tone: ToneName;
}

export const DAY_OFF_APPEARANCE: EntryAppearance = { icon: Sun, tone: 'yellow' };
export const OTHER_BELLS_APPEARANCE: EntryAppearance = { icon: BellRing, tone: 'sky' };

export function getEntryAppearance({ bellScheduleId }: CalendarDay): EntryAppearance {
  return bellScheduleId === null ? DAY_OFF_APPEARANCE : OTHER_BELLS_APPEARANCE;
}
