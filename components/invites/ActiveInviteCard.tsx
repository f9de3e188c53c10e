import Mail from 'lucide-react-native/icons/mail';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchool } from '@/hooks/session/useSession';
import { formatCode } from '@/lib/codes';
import { formatDate } from '@/lib/format/dates';
import { formatTime } from '@/lib/format/times';
import type { InviteListItem } from '@/lib/members/inviteList';
import { getZonedDateTime } from '@/lib/time/zones';
import { translate } from '@/locales/translate';

import { CodeBox } from './CodeBox';
import { RevokeButton } from './RevokeButton';

interface ActiveInviteCardProps {
  invite: InviteListItem;
  /** Omitted when the server cannot send e-mail. */
  onEmail?: (invite: InviteListItem) => void;
}

export const ActiveInviteCard = memo(function ActiveInviteCard({
  invite,
  onEmail,
}: ActiveInviteCardProps): ReactElement {
  const { code, role, uses, maxUses, expiresAt } = invite;
  const { canWrite } = useWriteAccess('admin');
  const { date, time } = getZonedDateTime(expiresAt, useSchool().timeZone);
  const details = [
    translate('invites.uses', { uses, maxUses }),
    translate('invites.validUntil', { date: formatDate(date), time: formatTime(time) }),
  ];
  return (
    <Card>
      <Column gap={0}>
        <Row>
          <AppText flex variant="cardTitle">
            {translate(`invites.cardTitle.${role}`)}
          </AppText>
          <Badge tone="success" label={translate('invites.states.active')} />
        </Row>
        <AppText variant="caption">{details.join(' · ')}</AppText>
      </Column>
      <CodeBox code={formatCode(code)} />
      {canWrite && (
        <Row wrap gap={SPACING.small}>
          {onEmail && (
            <Button
              compact
              variant="secondary"
              icon={Mail}
              label={translate('invites.email.action')}
              aria-label={translate('invites.email.actionLabel', { code: formatCode(code) })}
              onPress={() => onEmail(invite)}
              style={styles.action}
            />
          )}
          <RevokeButton code={code} style={styles.action} />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
