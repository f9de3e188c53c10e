import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useMember } from '@/hooks/session/useSession';
import type { TeacherOwned } from '@/types/primitives';

/** True for the owning teacher and for administrators, while the school is writable. */
export function useCanManageDocument(
  document: Pick<TeacherOwned, 'ownerTeacherId'> | undefined,
): boolean {
  const { userId, role } = useMember();
  const { canWrite } = useWriteAccess();
  if (!document || !canWrite) return false;
  return role === 'admin' || document.ownerTeacherId === userId;
}
