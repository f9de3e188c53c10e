import { without } from 'es-toolkit/array/without';
import { xor } from 'es-toolkit/array/xor';
import { type ReactElement, useState } from 'react';

import { MultiSelectField } from '@/components/fields/MultiSelectField';
import { SelectField } from '@/components/fields/SelectField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { LIMITS } from '@/constants/limits';
import { useMemberName } from '@/hooks/data/useMembers';
import { useTeacherOptions } from '@/hooks/members/useTeacherOptions';
import { type TeachersTarget, useSaveTeachers } from '@/hooks/students/useSaveTeachers';
import { useDialog } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import { mergeTeacherChanges } from '@/lib/students/teacherChanges';
import { translate } from '@/locales/translate';

interface TeachersSheetProps extends TeachersTarget {
  onClose: () => void;
}

/** Names the co-teachers of a student or class, or transfers its ownership. */
export function TeachersSheet({ collection, document, onClose }: TeachersSheetProps): ReactElement {
  const [base] = useState(document);
  const [ownerTeacherId, setOwnerTeacherId] = useState(base.ownerTeacherId);
  const [selectedIds, setSelectedIds] = useState(base.coTeacherIds);
  const { saveTeachers, isPending, errorMessage } = useSaveTeachers({ collection, document });
  const getMemberName = useMemberName();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  const teacherOptions = useTeacherOptions();
  const coTeacherIds = without(selectedIds, ownerTeacherId);
  const isOwnerChanged = ownerTeacherId !== base.ownerTeacherId;

  function confirmOwnerChange(): Promise<boolean> {
    const names = { name: base.name, teacher: getMemberName(ownerTeacherId) };
    return confirm({
      title: translate('students.teachers.handOverTitle', names),
      message: translate('students.teachers.handOverMessage', names),
      confirmLabel: translate('students.teachers.handOver'),
    });
  }

  async function submitForm(): Promise<void> {
    if (isOwnerChanged && !(await confirmOwnerChange())) return;
    // The `setTeachers` callable has no version check, so only the user's own changes are applied.
    const teachers = mergeTeacherChanges(base, { ownerTeacherId, coTeacherIds }, document);
    if (!(await saveTeachers(teachers))) return;
    showToast(translate('common.saved'));
    onClose();
  }

  return (
    <Sheet
      title={translate('students.teachers.title')}
      subtitle={base.name}
      onClose={onClose}
      isDirty={isOwnerChanged || xor(coTeacherIds, base.coTeacherIds).length > 0}
      footer={
        <Button
          label={translate('students.teachers.save')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <SelectField
        label={translate('students.teachers.owner')}
        hint={translate('students.teachers.ownerHint')}
        options={teacherOptions}
        value={ownerTeacherId}
        onChange={setOwnerTeacherId}
      />
      <MultiSelectField
        label={translate('students.teachers.coTeachers')}
        hint={translate('students.teachers.coTeachersHint')}
        placeholder={translate('common.none')}
        options={teacherOptions.filter(({ value }) => value !== ownerTeacherId)}
        maxCount={LIMITS.coTeacherCount}
        value={coTeacherIds}
        onChange={setSelectedIds}
      />
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
    </Sheet>
  );
}
