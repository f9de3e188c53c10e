import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { isVisibleOnDate } from '@/lib/announcements/announcementLists';
import { formatDate } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { Announcement } from '@/types/school';

import { DeliveryBadge } from './DeliveryBadge';

/** The delivery state and the last date on Today, which only the author sees. */
export function AuthorStatus({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement | null {
  const { visibleUntil, sendEmail } = announcement;
  const isVisible = isVisibleOnDate(announcement, useSchoolDate());
  if (!visibleUntil && !sendEmail) return null;
  return (
    <Row wrap gap={SPACING.small}>
      {visibleUntil && (
        <Badge
          icon={CalendarClock}
          tone={isVisible ? 'sky' : 'neutral'}
          label={translate(isVisible ? 'announcements.visibleUntil' : 'announcements.leftToday', {
            date: formatDate(visibleUntil, 'withWeekday'),
          })}
        />
      )}
      <DeliveryBadge announcement={announcement} />
    </Row>
  );
}
