import KeyRound from 'lucide-react-native/icons/key-round';
import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatCode } from '@/lib/codes';
import type { InviteListItem } from '@/lib/members/inviteList';
import { translate } from '@/locales/translate';

export const InactiveInviteCard = memo(function InactiveInviteCard({
  invite,
}: {
  invite: InviteListItem;
}): ReactElement {
  const { code, role, uses, maxUses, state } = invite;
  const details = [translate(`school.roles.${role}`), translate('invites.uses', { uses, maxUses })];
  return (
    <ListCard>
      <ListRow
        title={formatCode(code)}
        subtitle={details.join(' · ')}
        leading={<IconBox icon={KeyRound} tone="neutral" size={38} />}
        trailing={<Badge label={translate(`invites.states.${state}`)} />}
      />
    </ListCard>
  );
});
