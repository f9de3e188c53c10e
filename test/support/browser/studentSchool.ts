import { uniqBy } from 'es-toolkit/array';

import { buildEmptySchool } from '@/dev/seed';
import { getTimetableId } from '@/lib/documents/ids';
import { addMinutes } from '@/lib/time/clockTimes';
import { toTimetableKey } from '@/lib/timetables/slotDrafts';
import type { Slot } from '@/types/timetable';

import {
  buildPeriodTime,
  buildSchoolClass,
  buildSemester,
  buildSlot,
  buildStudent,
  buildTimetable,
} from '../builders';
import { createSeedOptions } from './database';

interface StudentSchoolOptions {
  studentName?: string;
  periodCount?: number;
  /** A slot with `ownerType: 'class'` belongs to the student's class of the slot's location. */
  slots: (Partial<Slot> & Pick<Slot, 'ownerType' | 'location'>)[];
}

/** A school in which `teacher` owns one student, inclusive class 3-1 and special class Sunflower. */
export function buildStudentSchool({
  studentName = 'Mina Kang',
  periodCount = 6,
  slots: slotOverrides,
}: StudentSchoolOptions) {
  const school = buildEmptySchool(createSeedOptions());
  const { schoolId, accounts } = school;
  const semesterId = `${schoolId}-semester`;
  const studentId = `${schoolId}-student`;
  const classIds = { inclusive: `${schoolId}-inclusive`, special: `${schoolId}-special` };
  const ownership = { schoolId, ownerTeacherId: accounts.teacher.userId };
  const slots = slotOverrides.map((slot) => {
    const ownerId = slot.ownerType === 'class' ? classIds[slot.location] : studentId;
    return buildSlot({ schoolId, semesterId, ownerId, ...slot });
  });

  const data = {
    ...school.data,
    semesters: [buildSemester({ id: semesterId, schoolId })],
    periodTimes: Array.from({ length: periodCount }, (_, index) => {
      const start = addMinutes('08:00', index * 50);
      return buildPeriodTime({
        schoolId,
        semesterId,
        number: index + 1,
        start,
        end: addMinutes(start, 40),
      });
    }),
    schoolClasses: [
      buildSchoolClass({ ...ownership, id: classIds.inclusive, name: '3-1', kind: 'inclusive' }),
      buildSchoolClass({ ...ownership, id: classIds.special, name: 'Sunflower', kind: 'special' }),
    ],
    students: [
      buildStudent({
        ...ownership,
        id: studentId,
        name: studentName,
        inclusiveClassId: classIds.inclusive,
        specialClassId: classIds.special,
      }),
    ],
    timetables: uniqBy(slots, getTimetableId).map((slot) =>
      buildTimetable({ schoolId, ...toTimetableKey(slot) }),
    ),
    slots,
  };
  const timetableId = getTimetableId({ semesterId, ownerType: 'student', ownerId: studentId });
  return { ...school, data, teacher: accounts.teacher, studentId, timetableId };
}
