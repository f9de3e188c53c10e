import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useCallable } from '@/hooks/data/useCallable';
import { useDialog } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import type { SchoolClass } from '@/types/roster';

interface DeleteClassButtonProps {
  schoolClass: SchoolClass;
  hasStudents: boolean;
  onDeleted: () => void;
}

export function DeleteClassButton({
  schoolClass,
  hasStudents,
  onDeleted,
}: DeleteClassButtonProps): ReactElement {
  const { call, isPending } = useCallable('deleteClass');
  const { confirm } = useDialog();
  const { showToast } = useToast();

  async function deleteClass(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('classes.deleteTitle', { name: schoolClass.name }),
      message: translate('classes.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await call({ classId: schoolClass.id }, (message) =>
      showToast(message, { tone: 'error' }),
    );
    if (!result) return;
    showToast(translate('classes.deleted'));
    onDeleted();
  }

  if (hasStudents)
    return (
      <AppText variant="caption" align="center">
        {translate('classes.deleteBlocked')}
      </AppText>
    );
  return (
    <Button
      compact
      variant="danger"
      icon={Trash}
      label={translate('classes.delete')}
      isLoading={isPending}
      onPress={deleteClass}
    />
  );
}
