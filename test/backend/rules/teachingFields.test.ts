import { GOAL_AREAS, LEVELS, RECORD_CATEGORIES } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import { setUpDatabase } from './support/database';
import { describeFields } from './support/describeFields';
import { SAMPLES } from './support/samples';
import {
  BOOLEAN,
  DATE,
  LEVEL,
  LONG_TEXT,
  MEDIUM_TEXT,
  NON_EMPTY,
  PERIOD_NUMBER,
  RANDOM_ID,
  SHORT_TEXT,
  TIMESTAMP,
  getEnumCases,
  getIdListCases,
  getIntegerCases,
  getListCases,
  getMapCases,
  getNullableCases,
  getTextCases,
  type ValueCase,
} from './support/valueCases';

setUpDatabase();

const MAX_ADDED_TEACHING_CHANGES = 5;
const LAST_CHUNK_INDEX = Math.floor(LIMITS.attachmentBytes / LIMITS.attachmentChunkBytes);

const baseline = { date: '2026-09-01', level: 1 };
const teachingChange = { date: '2026-09-14', note: 'Real coins' };
const attachment = { id: 'a1', kind: 'photo', name: 'a.jpg', mimeType: 'image/jpeg', byteCount: 1 };

function getByteCountCase(maxCount: number): ValueCase {
  return [`more than ${maxCount} bytes`, new Uint8Array(maxCount + 1), new Uint8Array(maxCount)];
}

describeFields(SAMPLES.goal, {
  id: RANDOM_ID,
  text: [...MEDIUM_TEXT, NON_EMPTY],
  area: getEnumCases(GOAL_AREAS),
  targetDate: DATE,
  status: getEnumCases(['active', 'dropped']),
  achievedDate: [['a date on an active goal', '2026-10-01', null]],
  baseline: getNullableCases(getMapCases(baseline, { date: DATE, level: LEVEL })),
  levelLabels: getNullableCases(getListCases('Label', LEVELS.length, SHORT_TEXT)),
  teachingChanges: getListCases(
    teachingChange,
    MAX_ADDED_TEACHING_CHANGES,
    getMapCases(teachingChange, { date: DATE, note: MEDIUM_TEXT }),
  ),
  createdAt: TIMESTAMP,
});

describe('achieved', () => {
  describeFields(
    { ...SAMPLES.goal, status: 'achieved' },
    { achievedDate: [...DATE, ['null', null, '2026-10-01']] },
  );
});

describeFields(SAMPLES.evaluation, {
  id: RANDOM_ID,
  date: DATE,
  level: LEVEL,
  comment: MEDIUM_TEXT,
  subject: [['a subject without a period', 'Math', '']],
  studentId: [["a student other than the goal's", 'student2', 'student1']],
  createdAt: TIMESTAMP,
});

describe('in a lesson', () => {
  describeFields(SAMPLES.lessonEvaluation, {
    id: [['the id of another author', 'goal1_2026-09-14_1_coTeacher', SAMPLES.lessonEvaluation.id]],
    period: PERIOD_NUMBER,
    subject: SHORT_TEXT,
  });
});

describeFields(SAMPLES.lessonPlan, {
  id: RANDOM_ID,
  date: DATE,
  period: getNullableCases(PERIOD_NUMBER),
  slotId: getNullableCases([...getTextCases(300), ['an empty string', '', SAMPLES.studentSlot.id]]),
  subject: SHORT_TEXT,
  studentIds: getIdListCases(LIMITS.planStudentCount),
  goalIds: getIdListCases(LIMITS.planGoalCount),
  activities: LONG_TEXT,
  materials: LONG_TEXT,
  lessonSubject: SHORT_TEXT,
  evaluation: LONG_TEXT,
});

describeFields(SAMPLES.lessonLog, {
  id: RANDOM_ID,
  date: DATE,
  period: PERIOD_NUMBER,
  subject: SHORT_TEXT,
  studentIds: getIdListCases(LIMITS.planStudentCount),
  absentStudentIds: getIdListCases(LIMITS.planStudentCount),
  taught: BOOLEAN,
  reflection: LONG_TEXT,
});

describeFields(SAMPLES.record, {
  id: RANDOM_ID,
  date: DATE,
  category: getEnumCases(RECORD_CATEGORIES),
  text: LONG_TEXT,
  attachment: getNullableCases(
    getMapCases(attachment, {
      id: RANDOM_ID,
      kind: getEnumCases(['photo', 'document']),
      name: getTextCases(255),
      mimeType: getTextCases(255),
      byteCount: getIntegerCases(0, LIMITS.attachmentBytes),
    }),
  ),
  createdAt: TIMESTAMP,
});

describeFields(SAMPLES.attachmentChunk, {
  id: [['the id of another index', 'attachment1_1', 'attachment1_0']],
  recordId: RANDOM_ID,
  attachmentId: RANDOM_ID,
  index: getIntegerCases(0, LAST_CHUNK_INDEX),
  bytes: [getByteCountCase(LIMITS.attachmentChunkBytes), ['a string', 'x', new Uint8Array(1)]],
});

describe('at the last index', () => {
  describeFields(
    { ...SAMPLES.attachmentChunk, index: LAST_CHUNK_INDEX },
    {
      bytes: [getByteCountCase(LIMITS.attachmentBytes % LIMITS.attachmentChunkBytes)],
    },
  );
});

describe('at full size', () => {
  describeFields(
    { ...SAMPLES.attachmentChunk, bytes: new Uint8Array(LIMITS.attachmentChunkBytes) },
    {
      index: [['a negative index', -1, 0]],
    },
  );
});
