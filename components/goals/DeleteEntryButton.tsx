import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useWriteAccess, type Owner } from '@/hooks/data/useWriteAccess';
import { useDialog } from '@/hooks/ui/useDialog';
import type { HistoryEntry } from '@/lib/goals/history';
import { translate } from '@/locales/translate';

interface DeleteEntryButtonProps {
  kind: HistoryEntry['kind'];
  owner: Owner;
  /** Called after the user confirms. */
  onDelete: () => void;
}

export function DeleteEntryButton({
  kind,
  owner,
  onDelete,
}: DeleteEntryButtonProps): ReactElement | null {
  const { canWrite } = useWriteAccess(owner);
  const { confirm } = useDialog();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate(`goals.${kind}.deleteTitle`),
      message: translate(`goals.${kind}.deleteMessage`),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  if (!canWrite) return null;
  return (
    <Button
      compact
      variant="danger"
      icon={Trash}
      label={translate(`goals.${kind}.delete`)}
      onPress={confirmDeletion}
    />
  );
}
