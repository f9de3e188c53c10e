import { useMembers } from '@/hooks/data/useMembers';

/** The teachers and administrators, sorted by name. */
export function useTeacherOptions(): { value: string; label: string }[] {
  return useMembers()
    .filter(({ role }) => role !== 'staff')
    .map(({ userId, displayName }) => ({ value: userId, label: displayName }));
}
