import { compact } from 'es-toolkit/array/compact';

import { formatTime } from '@/lib/format/times';
import type { Lesson } from '@/lib/schedule/types';
import { isTimeInSpan } from '@/lib/time/clockTimes';
import { translate } from '@/locales/translate';
import type { ClockTime } from '@/types/primitives';

export interface StudentStatus {
  kind: 'current' | 'clash' | 'next' | 'finished' | 'noLessons';
  text: string;
}

/** Excludes the staff whom only a classmate's own slot names. */
function listStaffNames(
  { slots, staff }: Lesson,
  studentId: string,
  viewerStaffId: string | null,
): string[] {
  const staffIds = slots
    .filter((slot) => slot.ownerType === 'class' || slot.ownerId === studentId)
    .flatMap((slot) => slot.staffIds);
  return staff
    .filter(({ id }) => staffIds.includes(id))
    .map(({ id, name }) => (id === viewerStaffId ? translate('students.now.you') : name));
}

function formatLesson(lesson: Lesson, studentId: string, viewerStaffId: string | null): string {
  const { subject, room, schoolClass, location } = lesson;
  const names = listStaffNames(lesson, studentId, viewerStaffId).join(', ');
  return compact([
    subject,
    room || schoolClass?.name || translate(`timetables.locations.${location}`),
    names && translate('students.now.withStaff', { names }),
  ]).join(' · ');
}

/** `lessons` are the student's lessons of the day, ordered by start time. */
export function getStudentStatus(
  studentId: string,
  lessons: readonly Lesson[],
  time: ClockTime,
  viewerStaffId: string | null = null,
): StudentStatus {
  const [currentLesson, clashingLesson] = lessons.filter((lesson) => isTimeInSpan(time, lesson));
  if (currentLesson && clashingLesson) {
    const subjects = { first: currentLesson.subject, second: clashingLesson.subject };
    return { kind: 'clash', text: translate('students.now.clash', subjects) };
  }
  if (currentLesson) {
    const lesson = formatLesson(currentLesson, studentId, viewerStaffId);
    return { kind: 'current', text: translate('students.now.current', { lesson }) };
  }

  const nextLesson = lessons.find((lesson) => lesson.start > time);
  if (nextLesson) {
    const values = {
      time: formatTime(nextLesson.start),
      lesson: formatLesson(nextLesson, studentId, viewerStaffId),
    };
    return { kind: 'next', text: translate('students.now.next', values) };
  }
  const kind = lessons.length > 0 ? 'finished' : 'noLessons';
  return { kind, text: translate(`students.now.${kind}`) };
}
