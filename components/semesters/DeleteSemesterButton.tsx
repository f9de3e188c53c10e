import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSemesterCallable } from '@/hooks/semesters/useSemesterCallable';
import { useTimetableCount } from '@/hooks/semesters/useTimetableCount';
import { useDialog } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

interface DeleteSemesterButtonProps {
  semester: Semester;
  onDeleted: () => void;
}

export function DeleteSemesterButton({
  semester,
  onDeleted,
}: DeleteSemesterButtonProps): ReactElement | null {
  const { canWrite } = useWriteAccess('admin');
  const timetableCount = useTimetableCount(semester.id);
  const { invokeCallable, isPending } = useSemesterCallable('deleteSemester', semester);
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { name } = semester;

  async function deleteSemester(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('semesters.deletion.title', { name }),
      message: translate('semesters.deletion.message'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await invokeCallable())) return;
    showToast(translate('semesters.deletion.done', { name }));
    onDeleted();
  }

  if (!canWrite) return null;
  if (timetableCount) return <ReadOnlyLine message={translate('refusals.semesterHasTimetables')} />;
  return (
    <Button
      variant="danger"
      icon={Trash}
      label={translate('semesters.deletion.action')}
      isLoading={isPending}
      onPress={deleteSemester}
    />
  );
}
