import { getSlotId, getTimetableId } from '@/lib/documents/ids';
import type { Slot, TimetableKey } from '@/types/timetable';

import { getSeedId, type SeedContext } from '../context';
import type {
  Cell,
  ClassDefinition,
  RosterDefinition,
  StudentDefinition,
  TimetableOwnerDefinition,
} from '../definitions';
import type { Draft, Drafts } from '../types';
import { getClassSubject, isSameCell, WEEK_CELLS } from './cells';

type StaffFields = Pick<Slot, 'staffIds' | 'note'>;
type SlotContent = StaffFields &
  Pick<Slot, 'location' | 'inherited' | 'subject' | 'room' | 'teacherId'>;

function getStaffFields(
  context: SeedContext,
  owner: TimetableOwnerDefinition,
  cell: Cell,
): StaffFields {
  const assignment = owner.staffAssignments?.find(({ period }) => period === cell.period);
  return {
    staffIds: assignment ? [getSeedId(context, assignment.staffKey)] : [],
    note: assignment?.note ?? '',
  };
}

function getClassSlotContent(
  context: SeedContext,
  schoolClass: ClassDefinition,
  cell: Cell,
): SlotContent | null {
  const subject = getClassSubject(schoolClass, cell);
  if (!subject) return null;
  return {
    ...getStaffFields(context, schoolClass, cell),
    location: schoolClass.kind,
    inherited: false,
    subject,
    room: schoolClass.room,
    // The general education teachers of inclusive classes are not members.
    teacherId: schoolClass.kind === 'special' ? getSeedId(context, schoolClass.ownerKey) : null,
  };
}

function getStudentSlotContent(
  context: SeedContext,
  student: StudentDefinition,
  specialClass: ClassDefinition | undefined,
  cell: Cell,
): SlotContent | null {
  if (student.clashCell && isSameCell(student.clashCell, cell)) return null;

  const staffFields = getStaffFields(context, student, cell);
  const ownLesson = student.ownLessons?.find((lesson) => isSameCell(lesson, cell));
  if (ownLesson) {
    const { subject, room } = ownLesson;
    const teacherId = getSeedId(context, student.ownerKey);
    return { ...staffFields, location: 'special', inherited: false, subject, room, teacherId };
  }

  const specialSubject = specialClass ? getClassSubject(specialClass, cell) : '';
  if (!specialSubject && staffFields.staffIds.length === 0) return null;
  const location = student.pullOutSubjects.includes(specialSubject) ? 'special' : 'inclusive';
  return { ...staffFields, location, inherited: true, subject: '', room: '', teacherId: null };
}

export function buildTimetables(
  context: SeedContext,
  semesterId: string,
  { classes, students }: Pick<RosterDefinition, 'classes' | 'students'>,
): Drafts<'timetables' | 'slots'> {
  function buildTimetable(
    ownerType: TimetableKey['ownerType'],
    owner: TimetableOwnerDefinition,
    getSlotContent: (cell: Cell) => SlotContent | null,
  ): { timetable: Draft<'timetables'>; slots: Draft<'slots'>[] } {
    const timetableKey = { semesterId, ownerType, ownerId: getSeedId(context, owner.key) };
    const timetableId = getTimetableId(timetableKey);
    const slots = WEEK_CELLS.flatMap((cell) => {
      const content = getSlotContent(cell);
      if (!content) return [];
      const slot = { ...timetableKey, timetableId, ...cell, ...content };
      return { ...slot, id: getSlotId(slot) };
    });
    const updatedBy = getSeedId(context, owner.ownerKey);
    return { timetable: { ...timetableKey, id: timetableId, updatedBy }, slots };
  }

  const classTimetables = classes.map((schoolClass) =>
    buildTimetable('class', schoolClass, (cell) => getClassSlotContent(context, schoolClass, cell)),
  );
  const studentTimetables = students.map((student) => {
    const specialClass = classes.find(({ key }) => key === student.specialClassKey);
    return buildTimetable('student', student, (cell) =>
      getStudentSlotContent(context, student, specialClass, cell),
    );
  });
  const allTimetables = [...classTimetables, ...studentTimetables];
  return {
    timetables: allTimetables.map(({ timetable }) => timetable),
    slots: allTimetables.flatMap(({ slots }) => slots),
  };
}
