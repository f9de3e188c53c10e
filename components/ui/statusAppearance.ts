import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ToneName } from '@/constants/theme';

export type StatusTone = 'info' | 'success' | 'warning' | 'error';

export const STATUS_APPEARANCE: Record<StatusTone, { icon: LucideIcon; tone: ToneName }> = {
  info: { icon: Info, tone: 'brand' },
  success: { icon: CircleCheck, tone: 'success' },
  warning: { icon: CircleAlert, tone: 'warning' },
  error: { icon: TriangleAlert, tone: 'error' },
};
