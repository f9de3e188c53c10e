import { LIMITS } from '@/constants/limits';
import type { CollectionName, Collections } from '@/types/collections';
import type { Versioned } from '@/types/primitives';

/** The fields, besides metadata, that a tombstone retains because queries and rules read them. */
export const TOMBSTONE_FIELDS: { [Name in CollectionName]?: (keyof Collections[Name] & string)[] } =
  {
    periodTimes: ['semesterId'],
    bellSchedules: ['semesterId'],
    calendarDays: ['semesterId'],
    timetables: ['semesterId', 'ownerType', 'ownerId'],
    slots: ['timetableId', 'semesterId', 'ownerType', 'ownerId'],
    goalEvaluations: ['goalId', 'studentId', 'authorId'],
    lessonPlans: ['authorId'],
    lessonLogs: ['authorId'],
    records: ['studentId', 'authorId'],
    announcements: ['authorId'],
  };

export function isTimestampField(fieldName: string): boolean {
  return fieldName.endsWith('At');
}

/** Returns the `version` and `editIds` that result from applying `editId` to `current`. */
export function getNextRevision(
  current: (Partial<Versioned> & { deleted: boolean }) | null | undefined,
  editId: string,
): Versioned {
  const currentVersion = current && !current.deleted ? (current.version ?? 0) : 0;
  return {
    version: currentVersion + 1,
    editIds: [...(current?.editIds ?? []), editId].slice(-LIMITS.editIdCount),
  };
}
