import { useMemo } from 'react';

import type { NamesById } from '@/lib/conflicts/formatValues';

import { useSchoolData } from './useDocuments';

const NAMED_COLLECTIONS = [
  'memberships',
  'formerMembers',
  'staff',
  'students',
  'schoolClasses',
  'bellSchedules',
  'goals',
  'slots',
] as const;

/** Returns the display name of each document that another document can reference. */
export function useNamesById(): NamesById {
  const data = useSchoolData(NAMED_COLLECTIONS);
  return useMemo(() => {
    const members = [...data.formerMembers, ...data.memberships];
    const namedDocuments = [
      ...data.staff,
      ...data.students,
      ...data.schoolClasses,
      ...data.bellSchedules,
    ];
    return new Map([
      ...members.map(({ userId, displayName }) => [userId, displayName] as const),
      ...namedDocuments.map(({ id, name }) => [id, name] as const),
      ...data.goals.map(({ id, text }) => [id, text] as const),
      ...data.slots.map(({ id, subject }) => [id, subject] as const),
    ]);
  }, [data]);
}
