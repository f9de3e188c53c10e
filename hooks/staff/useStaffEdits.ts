import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';

import { type CallableState, useCallable } from '@/hooks/data/useCallable';
import { useEdits } from '@/hooks/data/useEdits';
import { useMember } from '@/hooks/session/useSession';
import { buildCreate, buildUpdate } from '@/lib/documents/changes';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

interface StudentChanges {
  addedStudentIds: string[];
  removedStudentIds: string[];
}

interface StaffEdits {
  /** Resolves to the new id, or to null when the edit cannot be stored. */
  createStaff: (name: string) => Promise<string | null>;
  /** Queued for the entry's owner. For an administrator it is a call, tracked by `renameRequest`. */
  renameStaff: (base: Staff, name: string) => Promise<boolean>;
  renameRequest: CallableState<'renameStaff'>;
  assignStudents: (staff: Staff, changes: StudentChanges) => Promise<boolean>;
}

export function useStaffEdits(): StaffEdits {
  const { userId } = useMember();
  const { saveEdit, createId } = useEdits();
  const renameRequest = useCallable('renameStaff');

  async function createStaff(name: string): Promise<string | null> {
    const staffId = createId();
    const isSaved = await saveEdit({
      summary: translate('staff.name.editSummary', { name }),
      change: buildCreate('staff', staffId, {
        name,
        ownerTeacherId: userId,
        membershipId: null,
        studentIds: [],
      }),
    });
    return isSaved ? staffId : null;
  }

  async function renameStaff(base: Staff, name: string): Promise<boolean> {
    if (base.ownerTeacherId !== userId)
      return (await renameRequest.call({ staffId: base.id, name })) !== null;
    return saveEdit({
      summary: translate('staff.name.editSummary', { name }),
      change: buildUpdate('staff', base, { name }),
    });
  }

  function assignStudents(staff: Staff, changes: StudentChanges): Promise<boolean> {
    const studentIds = difference(
      union(staff.studentIds, changes.addedStudentIds),
      changes.removedStudentIds,
    );
    return saveEdit({
      summary: translate('staff.students.editSummary', { name: staff.name }),
      change: buildUpdate('staff', staff, { studentIds }),
      call: { name: 'assignStudents', input: { staffId: staff.id, ...changes } },
    });
  }

  return { createStaff, renameStaff, renameRequest, assignStudents };
}
