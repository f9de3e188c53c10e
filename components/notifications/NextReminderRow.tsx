import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';

import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { useNextReminder } from '@/hooks/notifications/useNextReminder';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useSchool } from '@/hooks/session/useSession';
import { formatRelativeDate } from '@/lib/format/dates';
import { formatTime } from '@/lib/format/times';
import { getZonedDateTime } from '@/lib/time/zones';
import { translate } from '@/locales/translate';

export function NextReminderRow({ leadMinutes }: { leadMinutes: number }): ReactElement {
  const reminder = useNextReminder(leadMinutes);
  const { timeZone } = useSchool();
  const today = useSchoolDate();

  if (!reminder) {
    return (
      <ListRow
        leading={<IconBox icon={AlarmClock} tone="neutral" />}
        title={translate('notifications.reminders.none')}
        subtitle={translate('notifications.reminders.noneHint')}
      />
    );
  }

  const { date, time } = getZonedDateTime(reminder.firesAt, timeZone);
  return (
    <ListRow
      leading={<IconBox icon={AlarmClock} tone="green" />}
      title={translate('notifications.reminders.next', {
        date: formatRelativeDate(date, today, 'withWeekday'),
        time: formatTime(time),
      })}
      subtitle={`${reminder.title} · ${reminder.body}`}
    />
  );
}
