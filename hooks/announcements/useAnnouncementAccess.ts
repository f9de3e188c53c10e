import { useMembers } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useMember } from '@/hooks/session/useSession';
import type { Announcement } from '@/types/school';

interface AnnouncementAccess {
  canEdit: boolean;
  /** Also true for another administrator once the author is no longer one. */
  canWithdraw: boolean;
}

export function useAnnouncementAccess({ authorId }: Announcement): AnnouncementAccess {
  const { canWrite } = useWriteAccess('admin');
  const isAuthor = useMember().userId === authorId;
  const author = useMembers().find(({ userId }) => userId === authorId);
  return {
    canEdit: canWrite && isAuthor,
    canWithdraw: canWrite && (isAuthor || author?.role !== 'admin'),
  };
}
