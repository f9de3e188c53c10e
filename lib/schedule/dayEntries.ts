import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';

import { isTaughtBy } from '@/lib/access';
import type { Student } from '@/types/roster';
import type { Membership } from '@/types/school';
import type { Slot } from '@/types/timetable';

import { sortLessons } from './dayLessons';
import { selectStudentLessons } from './lessons';
import type { DayLessons, Lesson, Schedule } from './types';

export type ScheduleUser = Pick<Membership, 'userId' | 'role' | 'staffId'>;

export interface DayEntry {
  /** A `card` is the user's own lesson; a `line` is another lesson of their students or classes. */
  kind: 'card' | 'line';
  lesson: Lesson;
  /** The students to display. A line omits other teachers' students if it has any of the user's. */
  students: Student[];
}

function isOwnLessonSlot(schedule: Schedule, slot: Slot, userId: string): boolean {
  // Resolving a clash does not change who teaches: the class slot of the same lesson decides.
  if (slot.inherited) return false;
  if (slot.teacherId !== null) return slot.teacherId === userId;
  if (slot.ownerType === 'student') {
    const student = schedule.getStudent(slot.ownerId);
    return student !== undefined && isTaughtBy(student, userId);
  }
  const schoolClass = schedule.getClass(slot.ownerId);
  return schoolClass?.kind === 'special' && isTaughtBy(schoolClass, userId);
}

/** The lessons of the user's classes, except those from which every student is pulled out. */
function selectClassLessons(schedule: Schedule, dayLessons: DayLessons, userId: string): Lesson[] {
  return dayLessons.slots
    .filter((slot) => slot.ownerType === 'class')
    .flatMap((slot) => {
      const schoolClass = schedule.getClass(slot.ownerId);
      if (!schoolClass || !isTaughtBy(schoolClass, userId)) return [];
      const isClassEmpty = schedule.getClassStudents(schoolClass.id).length === 0;
      return dayLessons
        .getLessons([slot.id])
        .filter((lesson) => isClassEmpty || lesson.students.length > 0);
    });
}

function createCard(lesson: Lesson): DayEntry {
  return { kind: 'card', lesson, students: lesson.students };
}

function createLine(lesson: Lesson, userId: string): DayEntry {
  const ownStudents = lesson.students.filter((student) => isTaughtBy(student, userId));
  return { kind: 'line', lesson, students: ownStudents.length > 0 ? ownStudents : lesson.students };
}

function buildTeacherEntries(
  schedule: Schedule,
  dayLessons: DayLessons,
  userId: string,
): DayEntry[] {
  const ownSlots = dayLessons.slots.filter((slot) => isOwnLessonSlot(schedule, slot, userId));
  const ownLessons = dayLessons.getLessons(ownSlots.map((slot) => slot.id));
  const studentLessons = schedule
    .getTeacherStudents(userId)
    .flatMap((student) => selectStudentLessons(schedule, dayLessons, student));
  const classLessons = selectClassLessons(schedule, dayLessons, userId);
  const otherLessons = sortLessons(difference(union(studentLessons, classLessons), ownLessons));
  return [
    ...ownLessons.map(createCard),
    ...otherLessons.map((lesson) => createLine(lesson, userId)),
  ];
}

/** Every week repeats the same `DayLessons`, and building its entries scans all of that day's slots. */
const teacherEntryCache = new WeakMap<DayLessons, { userId: string; entries: DayEntry[] }>();

function listTeacherEntries(
  schedule: Schedule,
  dayLessons: DayLessons,
  userId: string,
): DayEntry[] {
  const cached = teacherEntryCache.get(dayLessons);
  if (cached?.userId === userId) return cached.entries;
  const entries = buildTeacherEntries(schedule, dayLessons, userId);
  teacherEntryCache.set(dayLessons, { userId, entries });
  return entries;
}

/** The user's cards followed by their lines, each ordered by start time. */
export function listDayEntries(
  schedule: Schedule,
  dayLessons: DayLessons,
  user: ScheduleUser,
): DayEntry[] {
  if (user.role !== 'staff') return listTeacherEntries(schedule, dayLessons, user.userId);
  return user.staffId === null ? [] : dayLessons.getStaffLessons(user.staffId).map(createCard);
}
