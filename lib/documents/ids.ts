import type { IsoDate } from '@/types/primitives';
import type { Slot, TimetableKey } from '@/types/timetable';

// Derived ids make two devices that create the same entity offline write the same document.
// Random ids never contain the `_` separator.

export function getTimetableId({ semesterId, ownerType, ownerId }: TimetableKey): string {
  return `${semesterId}_${ownerType}_${ownerId}`;
}

export function parseTimetableId(timetableId: string): TimetableKey | null {
  const [semesterId, ownerType, ownerId] = timetableId.split('_');
  const isValid = semesterId && ownerId && (ownerType === 'class' || ownerType === 'student');
  return isValid ? { semesterId, ownerType, ownerId } : null;
}

export function getSlotId(
  slot: Pick<Slot, 'timetableId' | 'ownerType' | 'weekday' | 'period' | 'location'>,
): string {
  const cellId = `${slot.timetableId}_${slot.weekday}_${slot.period}`;
  return slot.ownerType === 'student' ? `${cellId}_${slot.location}` : cellId;
}

export function getPeriodTimeId(semesterId: string, periodNumber: number): string {
  return `${semesterId}_${periodNumber}`;
}

export function getLessonEvaluationId(evaluation: {
  goalId: string;
  date: IsoDate;
  period: number;
  authorId: string;
}): string {
  return `${evaluation.goalId}_${evaluation.date}_${evaluation.period}_${evaluation.authorId}`;
}

export function getAnnouncementReadId(announcementId: string, userId: string): string {
  return `${announcementId}_${userId}`;
}

export function getFormerMemberId(schoolId: string, userId: string): string {
  return `${schoolId}_${userId}`;
}

export function getAttachmentChunkId(attachmentId: string, index: number): string {
  return `${attachmentId}_${index}`;
}
