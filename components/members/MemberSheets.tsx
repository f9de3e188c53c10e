import { compact } from 'es-toolkit/array/compact';
import DoorOpen from 'lucide-react-native/icons/door-open';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import { LeaveSchoolSheet } from '@/components/account/LeaveSchoolSheet';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useMember, useSchool } from '@/hooks/session/useSession';
import { formatDate } from '@/lib/format/dates';
import { getZonedDateTime } from '@/lib/time/zones';
import { translate } from '@/locales/translate';
import type { Membership } from '@/types/school';

import { RemoveMemberSheet } from './RemoveMemberSheet';
import { RoleSheet } from './RoleSheet';

export interface MemberSelection {
  member: Membership;
  sheet: 'menu' | 'role' | 'remove' | 'leave';
}

interface MemberSheetsProps {
  selection: MemberSelection;
  onChange: (selection: MemberSelection | null) => void;
}

/** The menu of actions for one member, or the sheet of the action that was chosen from it. */
export function MemberSheets({
  selection: { member, sheet },
  onChange,
}: MemberSheetsProps): ReactElement {
  const { timeZone } = useSchool();
  const isCurrentUser = useMember().userId === member.userId;
  const { canWrite } = useWriteAccess('admin');
  const closeSheet = (): void => onChange(null);

  if (sheet === 'role') return <RoleSheet member={member} onClose={closeSheet} />;
  if (sheet === 'remove') return <RemoveMemberSheet member={member} onClose={closeSheet} />;
  if (sheet === 'leave') return <LeaveSchoolSheet onClose={closeSheet} />;

  // Leaving and removal stay available after the subscription has expired.
  const actions = compact<MenuAction | false>([
    canWrite && {
      icon: UserRoundCog,
      label: translate('members.role.title'),
      onPress: () => onChange({ member, sheet: 'role' }),
    },
    {
      icon: isCurrentUser ? DoorOpen : UserRoundX,
      label: translate(isCurrentUser ? 'account.leave.title' : 'members.remove.action'),
      isDestructive: true,
      onPress: () => onChange({ member, sheet: isCurrentUser ? 'leave' : 'remove' }),
    },
  ]);
  return (
    <ActionMenu
      title={member.displayName}
      subtitle={translate('members.joinedOn', {
        role: translate(`school.roles.${member.role}`),
        date: formatDate(getZonedDateTime(member.joinedAt, timeZone).date, 'withYear'),
      })}
      actions={actions}
      onClose={closeSheet}
    />
  );
}
