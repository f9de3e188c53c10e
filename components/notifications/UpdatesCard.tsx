import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/fields/SwitchRow';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import type { NotificationSettings } from '@/hooks/notifications/useNotificationSettings';
import { translate } from '@/locales/translate';

const TOGGLES = [
  { name: 'changes', icon: CalendarClock, tone: 'orange' },
  { name: 'announcements', icon: Megaphone, tone: 'pink' },
] as const;

export function UpdatesCard({ settings }: { settings: NotificationSettings }): ReactElement {
  const { prefs, permissionStatus, setToggle } = settings;
  const isDenied = permissionStatus === 'denied';
  return (
    <ListCard>
      {TOGGLES.map(({ name, icon, tone }) => (
        <SwitchRow
          key={name}
          leading={<IconBox icon={icon} tone={tone} />}
          label={translate(`notifications.updates.${name}`)}
          hint={translate(`notifications.updates.${name}Hint`)}
          value={prefs[name] && !isDenied}
          disabled={isDenied}
          onChange={(value) => setToggle(name, value)}
        />
      ))}
    </ListCard>
  );
}
