import { range } from 'es-toolkit/math';

import { WEEKDAYS } from '@/constants/enums';

import { getItem } from '../arrays';
import type {
  ClassDefinition,
  RosterDefinition,
  StaffAssignment,
  StudentDefinition,
} from '../definitions';
import { REGULAR_PERIODS } from '../documents/semesters';
import type { Random } from '../random';
import { SAMPLE_STUDENTS } from '../sample/people';

const STUDENTS_PER_TEACHER = 10;
const SPECIAL_SUBJECTS = ['Reading', 'Math', 'Writing', 'Social skills', 'Life skills'];
const INCLUSIVE_SUBJECTS = ['Reading', 'Math', 'Science', 'Social studies', 'Music', 'Art', 'PE'];
const FIRST_NAMES =
  'Amara Ben Chloé Diego Elena Farid Grace Hana Isaac Jade Kai Lucía Malik Nora Omar Ruby'.split(
    ' ',
  );
const LAST_NAMES =
  'Adams Bose Chen Díaz Evans Fischer García Hughes Ito Jones Khan Lee Moore Nguyen Patel Ross'.split(
    ' ',
  );

export function generateName(random: Random): string {
  return `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`;
}

function getSpecialSubject(index: number): string {
  return getItem(SPECIAL_SUBJECTS, index % SPECIAL_SUBJECTS.length);
}

function listMorningAssignments(staffKey: string): StaffAssignment[] {
  return [1, 2, 3, 4].map((period) => ({ staffKey, period }));
}

/** One teacher's caseload: a special class, two inclusive classes, ten students and two aides. */
function generateCaseload(
  random: Random,
  ownerKey: string,
  teacherIndex: number,
): RosterDefinition {
  const grade = random.pickInteger(1, 5);
  const classAideKey = `${ownerKey}-classAide`;
  const personalAideKey = `${ownerKey}-personalAide`;

  const specialClass: ClassDefinition = {
    key: `${ownerKey}-special`,
    name: `Resource ${teacherIndex + 1}`,
    kind: 'special',
    grade,
    room: `Room ${101 + teacherIndex}`,
    ownerKey,
    staffAssignments: listMorningAssignments(classAideKey),
    subjectGrid: range(SPECIAL_SUBJECTS.length).map((rowIndex) =>
      WEEKDAYS.map((weekday) => getSpecialSubject(rowIndex + weekday)),
    ),
  };
  const inclusiveClasses = [teacherIndex * 2 + 1, teacherIndex * 2 + 2].map(
    (classNumber): ClassDefinition => ({
      key: `inclusive${classNumber}`,
      name: `${grade}-${classNumber}`,
      kind: 'inclusive',
      grade,
      room: `Room ${200 + classNumber}`,
      ownerKey,
      subjectGrid: REGULAR_PERIODS.map(() =>
        WEEKDAYS.map(() => random.pickItem(INCLUSIVE_SUBJECTS)),
      ),
    }),
  );
  const students = range(STUDENTS_PER_TEACHER).map((index): StudentDefinition => ({
    key: `${ownerKey}-student${index}`,
    name: generateName(random),
    grade,
    category: random.pickItem(SAMPLE_STUDENTS).category,
    ownerKey,
    inclusiveClassKey: random.pickItem(inclusiveClasses).key,
    specialClassKey: specialClass.key,
    pullOutSubjects: [getSpecialSubject(index), getSpecialSubject(index + 1)],
    staffAssignments: index === 0 ? listMorningAssignments(personalAideKey) : [],
  }));
  const studentKeys = students.map(({ key }) => key);

  return {
    classes: [specialClass, ...inclusiveClasses],
    students,
    staff: [
      {
        key: classAideKey,
        name: generateName(random),
        ownerKey,
        studentKeys: studentKeys.slice(1),
      },
      {
        key: personalAideKey,
        name: generateName(random),
        ownerKey,
        studentKeys: studentKeys.slice(0, 1),
      },
    ],
  };
}

/** Each list is in the order of `teacherKeys`. */
export function generateRoster(random: Random, teacherKeys: readonly string[]): RosterDefinition {
  const caseloads = teacherKeys.map((key, index) => generateCaseload(random, key, index));
  return {
    classes: caseloads.flatMap(({ classes }) => classes),
    students: caseloads.flatMap(({ students }) => students),
    staff: caseloads.flatMap(({ staff }) => staff),
  };
}
