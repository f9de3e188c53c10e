import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconBox } from '@/components/ui/IconBox';
import { Row } from '@/components/ui/Layout';
import { useSubscription } from '@/hooks/members/useSubscription';
import { useSchool } from '@/hooks/session/useSession';
import { formatDate } from '@/lib/format/dates';
import { formatTime } from '@/lib/format/times';
import { translate } from '@/locales/translate';

const STATE_APPEARANCE = {
  active: { icon: BadgeCheck, tone: 'success' },
  endingSoon: { icon: CalendarClock, tone: 'warning' },
  expired: { icon: Lock, tone: 'warning' },
} as const;

export function SubscriptionCard(): ReactElement {
  const { subscriptionCode } = useSchool();
  const { state, end, remainingDayCount } = useSubscription();
  const { icon, tone } = STATE_APPEARANCE[state];
  const isExpired = state === 'expired';
  return (
    <Card>
      <Row>
        <IconBox icon={icon} tone={tone} />
        <AppText flex variant="title">
          {isExpired
            ? translate('subscription.readOnly')
            : translate('subscription.daysLeft', { count: remainingDayCount })}
        </AppText>
        <Badge tone={tone} label={translate(`subscription.states.${state}`)} />
      </Row>
      <AppText>
        {translate(isExpired ? 'subscription.expiredHint' : 'subscription.activeHint')}
      </AppText>
      <Divider />
      <DetailRow
        label={translate('subscription.endDate')}
        value={`${formatDate(end.date, 'withYear')}, ${formatTime(end.time)}`}
      />
      <DetailRow
        label={translate('subscription.currentCode')}
        value={translate('subscription.codeSuffix', { suffix: subscriptionCode })}
      />
    </Card>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row wrap justify="space-between">
      <AppText>{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </Row>
  );
}
