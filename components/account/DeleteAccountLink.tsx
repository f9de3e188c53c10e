import type { ReactElement } from 'react';

import { FooterLink } from '@/components/auth/FooterLink';
import { useDeleteAccount } from '@/hooks/session/useDeleteAccount';
import { useDialog } from '@/hooks/ui/useDialog';
import { translate } from '@/locales/translate';

/** Deletes the account of a user who belongs to no school. */
export function DeleteAccountLink(): ReactElement {
  const { deleteAccount, isPending } = useDeleteAccount();
  const { confirm } = useDialog();

  async function confirmDeletion(): Promise<void> {
    if (isPending) return;
    const isConfirmed = await confirm({
      title: translate('account.delete.title'),
      message: translate('account.delete.noSchoolMessage'),
      confirmLabel: translate('account.delete.submit'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount({ schoolName: null, successorId: null });
  }

  return (
    <FooterLink
      label={translate(isPending ? 'account.delete.pending' : 'account.delete.title')}
      onPress={confirmDeletion}
    />
  );
}
