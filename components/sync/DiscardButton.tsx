import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { usePendingChanges } from '@/hooks/data/usePendingChanges';
import { useDialog } from '@/hooks/ui/useDialog';
import { translate } from '@/locales/translate';

export function DiscardButton({ editId }: { editId: string }): ReactElement {
  const { discardEdit } = usePendingChanges();
  const { confirm } = useDialog();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('sync.discardTitle'),
      message: translate('sync.discardMessage'),
      confirmLabel: translate('sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardEdit(editId);
  }

  return (
    <Button
      compact
      variant="secondary"
      label={translate('sync.discard')}
      onPress={confirmDiscard}
    />
  );
}
