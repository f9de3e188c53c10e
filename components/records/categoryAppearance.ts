import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Footprints from 'lucide-react-native/icons/footprints';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shirt from 'lucide-react-native/icons/shirt';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import type { ToneName } from '@/constants/theme';
import type { RecordCategory } from '@/types/teaching';

export const CATEGORY_APPEARANCE: Record<RecordCategory, { icon: LucideIcon; tone: ToneName }> = {
  behavior: { icon: Footprints, tone: 'orange' },
  academic: { icon: BookOpen, tone: 'indigo' },
  dailyLiving: { icon: Shirt, tone: 'teal' },
  communication: { icon: MessageCircle, tone: 'sky' },
  other: { icon: StickyNote, tone: 'purple' },
};
