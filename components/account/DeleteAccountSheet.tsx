import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSuccession } from '@/hooks/members/useSuccession';
import { useDeleteAccount } from '@/hooks/session/useDeleteAccount';
import { useAccount, useMember } from '@/hooks/session/useSession';
import { translate } from '@/locales/translate';

import { DeleteSchoolSheet } from './DeleteSchoolSheet';
import { DepartureDetails } from './DepartureDetails';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const account = useAccount();
  const succession = useSuccession({ member: useMember(), nextRole: null });
  const { deleteAccount, isPending } = useDeleteAccount();

  async function submitDeletion(): Promise<void> {
    if (!succession.validateSuccessor()) return;
    await deleteAccount({ successorId: succession.successorId, schoolName: null });
  }

  if (succession.isOnlyMember) return <DeleteSchoolSheet onClose={onClose} />;
  return (
    <Sheet
      title={translate('account.delete.title')}
      subtitle={account?.email}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={translate('account.delete.submit')}
          isLoading={isPending}
          onPress={submitDeletion}
        />
      }
    >
      <DepartureDetails message={translate('account.delete.message')} succession={succession} />
    </Sheet>
  );
}
