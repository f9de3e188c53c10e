import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/fields/OptionRow';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { ROLES } from '@/constants/enums';
import { useCallable } from '@/hooks/data/useCallable';
import { useSuccession } from '@/hooks/members/useSuccession';
import { useMember } from '@/hooks/session/useSession';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import type { Membership } from '@/types/school';

import { RequestFooter } from './RequestFooter';
import { SuccessorField } from './SuccessorField';

interface RoleSheetProps {
  member: Membership;
  onClose: () => void;
}

export function RoleSheet({ member, onClose }: RoleSheetProps): ReactElement {
  const { userId, displayName } = member;
  const isCurrentUser = useMember().userId === userId;
  const [nextRole, setNextRole] = useState(member.role);
  const succession = useSuccession({ member, nextRole });
  const request = useCallable('changeMemberRole');
  const { showToast } = useToast();

  async function saveRole(): Promise<void> {
    if (nextRole === member.role) return onClose();
    if (!succession.validateSuccessor()) return;
    const result = await request.call({
      userId,
      role: nextRole,
      successorId: succession.successorId,
    });
    if (!result) return;
    showToast(translate(`members.role.done.${nextRole}`, { name: displayName }));
    onClose();
  }

  const sheetProps = { title: translate('members.role.title'), subtitle: displayName, onClose };
  if (succession.isOnlyMember) {
    return (
      <Sheet {...sheetProps}>
        <Banner message={translate('members.role.onlyMember')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <RequestFooter
          request={request}
          label={translate('members.role.submit')}
          onPress={saveRole}
        />
      }
    >
      <View role="radiogroup" aria-label={translate('members.role.label')}>
        {ROLES.map((role) => (
          <OptionRow
            key={role}
            role="radio"
            label={translate(`school.roles.${role}`)}
            description={translate(`members.role.descriptions.${role}`)}
            isSelected={role === nextRole}
            onPress={() => setNextRole(role)}
          />
        ))}
      </View>
      <SuccessorField succession={succession} />
      {isCurrentUser && nextRole !== 'admin' && (
        <Banner tone="warning" message={translate('members.role.ownDemotion')} />
      )}
    </Sheet>
  );
}
