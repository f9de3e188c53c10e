import type { EpochMillis, TeacherOwned } from '@/types/primitives';
import type { School } from '@/types/school';

/** The owning teacher, then the co-teachers. */
export function listTeacherIds({ ownerTeacherId, coTeacherIds }: TeacherOwned): string[] {
  return [ownerTeacherId, ...coTeacherIds];
}

/** True for the owning teacher and the co-teachers of a student or class. */
export function isTaughtBy(document: TeacherOwned, userId: string): boolean {
  return document.ownerTeacherId === userId || document.coTeacherIds.includes(userId);
}

export function isSubscriptionActive(
  school: Pick<School, 'subscriptionStatus' | 'subscriptionEndsAt'>,
  now: EpochMillis,
): boolean {
  return school.subscriptionStatus === 'active' && now < school.subscriptionEndsAt;
}
