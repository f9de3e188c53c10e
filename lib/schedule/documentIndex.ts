import { groupBy } from 'es-toolkit/array/groupBy';
import { memoize } from 'es-toolkit/function/memoize';

import { isTaughtBy } from '@/lib/access';
import { parseTimetableId } from '@/lib/documents/ids';
import type { SchoolData } from '@/types/collections';

import type { SlotSource } from './slotSource';
import type { DocumentIndex } from './types';

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function createDocumentIndex(
  data: SchoolData<'schoolClasses' | 'students' | 'staff'>,
  { listSlots, listOwnerSlots }: SlotSource,
): DocumentIndex {
  const classesById = indexById(data.schoolClasses);
  const studentsById = indexById(data.students);
  const staffById = indexById(data.staff);
  const activeStudents = data.students.filter((student) => !student.archived);
  const getOwnerSlotsByPeriod = memoize((ownerId: string) =>
    groupBy(listOwnerSlots(ownerId), (slot) => slot.period),
  );

  return {
    getClass: (classId) => (classId === null ? undefined : classesById.get(classId)),
    getStudent: (studentId) => studentsById.get(studentId),
    getStaff: (staffId) => staffById.get(staffId),
    getClassStudents: memoize((classId: string) =>
      activeStudents.filter(
        (student) => student.inclusiveClassId === classId || student.specialClassId === classId,
      ),
    ),
    getTeacherStudents: memoize((userId: string) =>
      activeStudents.filter((student) => isTaughtBy(student, userId)),
    ),
    getTimetableSlots: memoize((timetableId: string) => {
      const ownerId = parseTimetableId(timetableId)?.ownerId;
      const ownerSlots = ownerId ? listOwnerSlots(ownerId) : [];
      return ownerSlots.filter((slot) => slot.timetableId === timetableId);
    }),
    getCellSlots: (ownerType, ownerId, { semesterId, weekday, period }) =>
      (getOwnerSlotsByPeriod(ownerId)[period] ?? []).filter(
        (slot) =>
          slot.weekday === weekday &&
          slot.semesterId === semesterId &&
          slot.ownerType === ownerType,
      ),
    getWeekdaySlots: (semesterId, weekday) =>
      listSlots().filter((slot) => slot.weekday === weekday && slot.semesterId === semesterId),
  };
}
