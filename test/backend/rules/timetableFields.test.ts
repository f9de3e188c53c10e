import { LOCATION_TYPES, WEEKDAYS } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import { USERS } from './support/baseline';
import { setUpDatabase } from './support/database';
import { describeFields } from './support/describeFields';
import { SAMPLES } from './support/samples';
import {
  BOOLEAN,
  GRADE,
  MEDIUM_TEXT,
  NAME,
  PERIOD_NUMBER,
  RANDOM_ID,
  SHORT_TEXT,
  getEnumCases,
  getIdListCases,
  getIntegerCases,
  getNullableCases,
  type ValueCase,
} from './support/valueCases';

setUpDatabase();

// One Hangul syllable is 1 UTF-16 code unit and 3 bytes; one emoji is 2 code units and 4 bytes.
const UNICODE_NAME = ['김', '😀'].map((character): ValueCase => {
  const longestName = character.repeat(LIMITS.shortTextLength / character.length);
  return [`${character} repeated beyond the limit in code units`, `${longestName}x`, longestName];
});

describeFields(SAMPLES.schoolClass, {
  id: RANDOM_ID,
  name: NAME,
  kind: getEnumCases(LOCATION_TYPES),
  grade: GRADE,
  coTeacherIds: getIdListCases(LIMITS.coTeacherCount),
});

describeFields(SAMPLES.student, {
  id: RANDOM_ID,
  name: [...NAME, ...UNICODE_NAME],
  grade: GRADE,
  category: SHORT_TEXT,
  archived: BOOLEAN,
  coTeacherIds: getIdListCases(LIMITS.coTeacherCount),
  inclusiveClassId: getNullableCases([
    ['a class of another kind', 'specialClass', 'inclusiveClass'],
  ]),
  specialClassId: getNullableCases([['a class of another kind', 'inclusiveClass', 'specialClass']]),
});

describeFields(SAMPLES.staff, {
  id: RANDOM_ID,
  name: NAME,
  membershipId: [['a linked account on creation', USERS.unassignedStaff, null]],
  studentIds: [['an assignment on creation', ['student1'], []]],
});

describeFields(SAMPLES.studentTimetable, {
  id: [['the id of another owner', 'semester1_student_student2', 'semester1_student_student1']],
  ownerType: getEnumCases(['student']),
  updatedBy: [['another user', USERS.coTeacher, USERS.owner]],
});

describeFields(SAMPLES.studentSlot, {
  id: [['an id without the location', 'semester1_student_student1_1_1', SAMPLES.studentSlot.id]],
  weekday: getIntegerCases(1, WEEKDAYS.length),
  period: PERIOD_NUMBER,
  location: getEnumCases(LOCATION_TYPES),
  subject: SHORT_TEXT,
  room: SHORT_TEXT,
  teacherId: getNullableCases(RANDOM_ID),
  staffIds: getIdListCases(LIMITS.slotStaffCount),
  note: MEDIUM_TEXT,
  ownerId: [['an owner that differs from the timetableId', 'student2', 'student1']],
});

describe('inherited', () => {
  describeFields(
    { ...SAMPLES.studentSlot, inherited: true, subject: '' },
    {
      inherited: BOOLEAN,
      subject: [['a subject', 'Math', '']],
      room: [['a room', '12', '']],
      teacherId: [['a teacher', USERS.owner, null]],
    },
  );
});

describe('with ownerType class', () => {
  describeFields(
    { ...SAMPLES.classSlot, subject: '' },
    {
      id: [['an id with the location', `${SAMPLES.classSlot.id}_special`, SAMPLES.classSlot.id]],
      inherited: [['true', true, false]],
    },
  );
});
