import { compact } from 'es-toolkit/array';

import { formatGrade } from '@/lib/format/names';
import { formatTime } from '@/lib/format/times';
import type { Lesson, Schedule } from '@/lib/schedule/types';
import { isTimeInSpan } from '@/lib/time/clockTimes';
import { translate } from '@/locales/translate';
import type { ClockTime } from '@/types/primitives';
import type { Student } from '@/types/roster';

export interface StudentStatus {
  kind: 'current' | 'clash' | 'next' | 'finished' | 'noLessons';
  text: string;
}

/** Example: "Grade 3 · 3-1 · Sunflower". */
export function formatEnrollment(schedule: Schedule, student: Student): string {
  return compact([
    formatGrade(student.grade),
    schedule.getClass(student.inclusiveClassId)?.name,
    schedule.getClass(student.specialClassId)?.name,
  ]).join(' · ');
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
    room || schoolClass?.name || translate(`students.fields.${location}`),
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
