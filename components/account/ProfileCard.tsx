import type { ReactElement } from 'react';

import { RoleBadge } from '@/components/members/RoleBadge';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useAccount, useMember } from '@/hooks/session/useSession';

export function ProfileCard(): ReactElement {
  const { displayName, role } = useMember();
  const account = useAccount();
  return (
    <Card>
      <Row gap={SPACING.card}>
        <Avatar name={displayName} size={56} />
        <Column flex gap={6}>
          <Column gap={0}>
            <AppText variant="cardTitle">{displayName}</AppText>
            <AppText variant="caption">{account?.email}</AppText>
          </Column>
          <RoleBadge memberRole={role} />
        </Column>
      </Row>
    </Card>
  );
}
