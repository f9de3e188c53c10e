import { type LoadStatus, useScopes } from '@/hooks/data/useScopes';
import { useMember } from '@/hooks/session/useSession';

/** Whether the user's own plans and lesson logs have been downloaded. */
export function usePlansLoadStatus(): LoadStatus {
  const { userId } = useMember();
  return useScopes([
    { collection: 'lessonPlans', authorId: userId },
    { collection: 'lessonLogs', authorId: userId },
  ]);
}
