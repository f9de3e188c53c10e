import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useCallable } from '@/hooks/data/useCallable';
import { useSuccession } from '@/hooks/members/useSuccession';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import type { Membership } from '@/types/school';

import { RequestFooter } from './RequestFooter';
import { SuccessorField } from './SuccessorField';

interface RemoveMemberSheetProps {
  member: Membership;
  onClose: () => void;
}

export function RemoveMemberSheet({ member, onClose }: RemoveMemberSheetProps): ReactElement {
  const { userId, displayName } = member;
  const succession = useSuccession({ member, nextRole: null });
  const request = useCallable('removeMember');
  const { showToast } = useToast();

  async function removeMember(): Promise<void> {
    if (!succession.validateSuccessor()) return;
    if (!(await request.call({ userId, successorId: succession.successorId }))) return;
    showToast(translate('members.remove.done', { name: displayName }));
    onClose();
  }

  return (
    <Sheet
      title={translate('members.remove.action')}
      subtitle={displayName}
      onClose={onClose}
      footer={
        <RequestFooter
          variant="danger"
          request={request}
          label={translate('members.remove.submit')}
          onPress={removeMember}
        />
      }
    >
      <AppText>{translate('members.remove.message')}</AppText>
      <SuccessorField succession={succession} />
    </Sheet>
  );
}
