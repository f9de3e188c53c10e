import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { usePendingChanges } from '@/hooks/data/usePendingChanges';
import { translate } from '@/locales/translate';
import type { Announcement } from '@/types/school';

const EMAIL_BADGES = {
  pending: { icon: Mail, tone: 'neutral', label: translate('announcements.status.emailPending') },
  sent: { icon: MailCheck, tone: 'success', label: translate('announcements.status.emailSent') },
  failed: { icon: MailX, tone: 'error', label: translate('announcements.status.emailFailed') },
} as const;

/** Shows the author whether `announcement` is still queued, and then the result of its e-mail. */
export function DeliveryBadge({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement | null {
  const isQueued = usePendingChanges().queued.some(({ root }) => root.id === announcement.id);
  if (isQueued)
    return <Badge icon={CloudUpload} label={translate('announcements.status.queued')} />;
  if (!announcement.sendEmail) return null;
  return <Badge {...EMAIL_BADGES[announcement.emailStatus ?? 'pending']} />;
}
