import { set } from 'es-toolkit/compat';
import { cloneDeep } from 'es-toolkit/object';

import { createAnnouncementSchema } from '@/lib/announcements/announcementForm';
import { createAccountSchema, displayNameSchema, joinSchoolSchema } from '@/lib/auth/schemas';
import { createGoalSchema } from '@/lib/goals/goalForm';
import {
  createEvaluationSchema,
  createTeachingChangeSchema,
  scoreSchema,
} from '@/lib/goals/historyForms';
import { reflectionSchema } from '@/lib/lessons/reflectionForm';
import { createPeriodOptionsSchema } from '@/lib/periods/periodForms';
import { createScheduleSchema } from '@/lib/periods/scheduleForm';
import { planSchema } from '@/lib/plans/planForm';
import { recordSchema } from '@/lib/records/recordForm';
import { reportSchema } from '@/lib/reports/reportOptions';
import { createEntrySchema } from '@/lib/semesters/entryForm';
import { schoolSchema } from '@/lib/semesters/schoolForm';
import { createSemesterSchema } from '@/lib/semesters/semesterForm';
import { createStaffSchema } from '@/lib/staff/staffSchema';
import { studentSchema } from '@/lib/students/studentForm';
import { createClassSchema, createSlotSchema } from '@/lib/timetables/schemas';
import * as builders from '@/test/support/builders';
import { getFieldErrors } from '@/test/support/fieldErrors';

const TODAY = '2026-10-14';
const SEMESTER = builders.buildSemester();
const SETTINGS = { periods: [builders.buildPeriodTime()], bellSchedules: [], calendarDays: [] };
const ACCOUNT = { displayName: 'Dana', email: 'dana@maple.test', password: 'long password' };

// The limits are literals, so that a change to `LIMITS` fails these tests.
const FORMS = [
  { name: 'account', schema: createAccountSchema, values: ACCOUNT, limits: { displayName: 120 } },
  {
    name: 'join',
    schema: joinSchoolSchema,
    values: { ...ACCOUNT, code: 'K7QM4XWD' },
    limits: { displayName: 120 },
  },
  { name: 'profile', schema: displayNameSchema, values: ACCOUNT, limits: { displayName: 120 } },
  { name: 'school', schema: schoolSchema, values: builders.buildSchool(), limits: { name: 120 } },
  {
    name: 'semester',
    schema: createSemesterSchema([]),
    values: { ...SEMESTER, copiesPeriods: false },
    limits: { name: 120 },
  },
  {
    name: 'day off',
    schema: createEntrySchema('day1', SEMESTER, SETTINGS),
    values: builders.buildCalendarDay(),
    limits: { name: 120 },
  },
  {
    name: 'period',
    schema: createPeriodOptionsSchema(SETTINGS.periods, 1),
    values: { direction: 'later', minutes: '0' },
    limits: { label: 120 },
  },
  {
    name: 'bell schedule',
    schema: createScheduleSchema('bellSchedule1', SETTINGS),
    values: { recurrence: 'weekly', weekdays: [3], grades: [] },
    limits: { name: 120 },
  },
  {
    name: 'class',
    schema: createClassSchema([]),
    values: builders.buildSchoolClass(),
    limits: { name: 120 },
  },
  {
    name: 'student',
    schema: studentSchema,
    values: builders.buildStudent(),
    limits: { name: 120, category: 120 },
  },
  { name: 'staff', schema: createStaffSchema([]), values: {}, limits: { name: 120 } },
  {
    name: 'slot',
    schema: createSlotSchema(undefined),
    values: builders.buildSlot(),
    limits: { subject: 120, room: 120, note: 2_000 },
  },
  {
    name: 'goal',
    schema: createGoalSchema(TODAY),
    values: { ...builders.buildGoal(), baselineLevel: null, baselineDate: TODAY, levelLabels: [] },
    limits: { text: 2_000, 'levelLabels.0': 120 },
  },
  {
    name: 'evaluation',
    schema: createEvaluationSchema(TODAY),
    values: builders.buildGoalEvaluation(),
    limits: { comment: 2_000 },
  },
  { name: 'lesson score', schema: scoreSchema, values: { level: 2 }, limits: { comment: 2_000 } },
  {
    name: 'teaching change',
    schema: createTeachingChangeSchema(TODAY),
    values: { date: TODAY },
    limits: { note: 2_000 },
  },
  {
    name: 'plan',
    schema: planSchema,
    values: builders.buildLessonPlan(),
    limits: { subject: 120, activities: 20_000, materials: 20_000, evaluation: 20_000 },
  },
  { name: 'reflection', schema: reflectionSchema, values: {}, limits: { reflection: 20_000 } },
  {
    name: 'record',
    schema: recordSchema,
    values: builders.buildRecord(),
    limits: { text: 20_000 },
  },
  {
    name: 'report',
    schema: reportSchema,
    values: { ...SEMESTER, goalOverrides: {}, includesComments: true, recordCategories: [] },
    limits: { summary: 20_000 },
  },
  {
    name: 'announcement',
    schema: createAnnouncementSchema(null),
    values: builders.buildAnnouncement(),
    limits: { title: 120, body: 20_000 },
  },
];

/** Each function returns `length` UTF-16 code units, which is what the security rules count. */
const TEXT_FACTORIES = {
  Latin: (length) => 'a'.repeat(length),
  Hangul: (length) => '김'.repeat(length),
  emoji: (length) => '😀'.repeat(Math.floor(length / 2)).padEnd(length, 'a'),
};

describe.each(FORMS)('the $name form', ({ schema, values, limits }) => {
  describe.each(Object.entries(limits))('%s, limited to %d', (path, limit) => {
    const validateText = (text) => getFieldErrors(schema, set(cloneDeep(values), path, text));

    test.each(Object.entries(TEXT_FACTORIES))('accepts %s text at the limit', (_, createText) => {
      expect(validateText(createText(limit))).toEqual({});
    });

    test.each(Object.entries(TEXT_FACTORIES))(
      'names the limit for longer %s text',
      (_, createText) => {
        expect(validateText(createText(limit + 1))).toEqual({
          [path]: expect.stringContaining(` ${limit.toLocaleString('en-US')} `),
        });
      },
    );

    test('does not count surrounding whitespace', () => {
      expect(validateText(` ${'a'.repeat(limit)}\n`)).toEqual({});
    });
  });
});
