import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';

import { IconBox } from '@/components/ui/IconBox';

export function AnnouncementIcon({ isPinned }: { isPinned: boolean }): ReactElement {
  return isPinned ? <IconBox icon={Pin} tone="orange" /> : <IconBox icon={Megaphone} tone="pink" />;
}
