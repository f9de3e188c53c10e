import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';

import { formatShortNames, type NamedPerson } from '@/lib/format/shortNames';
import type { DayEntry } from '@/lib/schedule/dayEntries';
import type { Lesson } from '@/lib/schedule/types';
import { translate } from '@/locales/translate';

// In each function, `peers` are the students whose short names must remain distinguishable.

/** `subject` is empty when a staff member cannot read the class slot that defines it. */
export function getLessonTitle({ subject, location }: Lesson): string {
  return subject || translate(`timetables.locations.${location}`);
}

/** Example: "Mina, Owen · Room 104 · with Rosa". */
export function formatLessonDetails(lesson: Lesson, peers: readonly NamedPerson[]): string {
  return compact([
    formatShortNames(lesson.students, peers) || lesson.schoolClass?.name,
    lesson.room,
    lesson.staff.length > 0 &&
      translate('today.lesson.withStaff', { names: formatShortNames(lesson.staff) }),
  ]).join(' · ');
}

/** Null when none of `students` has a clash in the period of `lesson`. */
export function formatClashWarning(
  { lesson, students }: Omit<DayEntry, 'kind'>,
  peers: readonly NamedPerson[],
): string | null {
  const clashingStudents = students.filter(({ id }) => lesson.clashingStudentIds.includes(id));
  if (clashingStudents.length === 0) return null;
  return translate('today.lesson.clash', {
    count: clashingStudents.length,
    names: formatShortNames(clashingStudents, peers),
  });
}

function getLocationName({ schoolClass, room, location }: Lesson): string {
  return schoolClass?.name ?? (room || translate(`today.line.${location}`));
}

function formatAttendance({ lesson, students }: DayEntry, peers: readonly NamedPerson[]): string {
  const { subject } = lesson;
  const location = getLocationName(lesson);
  if (students.length === 0) return translate('today.line.classOnly', { location, subject });
  const names = formatShortNames(students, peers);
  const text = translate('today.line.students', { count: students.length, names, location });
  return subject ? translate('today.line.forSubject', { text, subject }) : text;
}

/** Example: "Theo is in 3-2 for Music, with Sam". */
export function formatLine(entry: DayEntry, peers: readonly NamedPerson[]): string {
  const text = formatAttendance(entry, peers);
  const { staff } = entry.lesson;
  if (staff.length === 0) return text;
  return translate('today.line.withStaff', { text, names: formatShortNames(staff) });
}

/** Example: "Ava in 3-2 · José, Owen in 4-1". Entries that list one of `peers` come first. */
export function formatLinesSummary(
  entries: readonly DayEntry[],
  peers: readonly NamedPerson[],
): string {
  const peerIds = new Set(peers.map(({ id }) => id));
  return partition(entries, ({ students }) => students.some(({ id }) => peerIds.has(id)))
    .flat()
    .map(({ lesson, students }) =>
      translate('today.line.summary', {
        names: formatShortNames(students, peers) || lesson.subject,
        location: getLocationName(lesson),
      }),
    )
    .join(' · ');
}
