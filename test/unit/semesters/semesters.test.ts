import { describeSemesterSwitch } from '@/lib/semesters/activation';
import { getTimeZoneOptions } from '@/lib/semesters/schoolForm';
import { createSemesterSchema } from '@/lib/semesters/semesterForm';
import {
  findCopySource,
  findTimetableSemester,
  findUnfinishedSemester,
  getSemesterStatus,
} from '@/lib/semesters/semesterStatus';
import { getSetupProgress } from '@/lib/semesters/setupProgress';
import { buildInviteCode, buildMembership, buildSemester } from '@/test/support/builders';
import { getFieldErrors } from '@/test/support/fieldErrors';
import { buildSchedule } from '@/test/support/schedules';

const FALL = buildSemester({ name: 'Fall' });
const SPRING = buildSemester({
  id: 'spring',
  name: 'Spring',
  startDate: '2027-01-05',
  endDate: '2027-05-28',
  active: false,
});
const calendar = buildSchedule({ semesters: [FALL, SPRING] });

describe('the semester form', () => {
  const OVERLAP_MESSAGE = 'These dates overlap Fall (Aug 31, 2026 – Dec 18, 2026).';

  test.each([
    ['the day after another semester', '2026-12-19', '2027-05-28', {}],
    ['a shared day', '2026-12-18', '2027-05-28', { startDate: OVERLAP_MESSAGE }],
    ['dates around another semester', '2026-08-01', '2027-05-28', { endDate: OVERLAP_MESSAGE }],
    [
      'reversed dates',
      '2027-05-28',
      '2027-01-05',
      { endDate: 'The last day is before the first day, May 28, 2027.' },
    ],
    [
      'a mistyped year',
      '2027-01-05',
      '2072-05-28',
      { endDate: expect.stringContaining('a year at most') },
    ],
    ['a missing date', null, '2027-05-28', { startDate: 'Choose a date.' }],
  ])('validates %s', (_name, startDate, endDate, expected) => {
    const input = { name: 'Spring', startDate, endDate, copiesPeriods: true };
    expect(getFieldErrors(createSemesterSchema([FALL]), input)).toEqual(expected);
  });
});

test.each([
  ['2027-01-04', 'upcoming'],
  ['2027-05-28', 'inactive'],
  ['2027-05-29', 'ended'],
])('on %s an inactive semester is %s', (today, expected) => {
  expect(getSemesterStatus(SPRING, today)).toBe(expected);
});

test('the copy source skips a later semester without periods', () => {
  expect(findCopySource(calendar)).toBe(FALL);
});

test('the semester to start next is the first that has not ended', () => {
  expect(findUnfinishedSemester(calendar, '2026-12-19')).toBe(SPRING);
});

describe('the switch description', () => {
  const READY_SWITCH = {
    semester: SPRING,
    activeSemester: FALL,
    today: '2027-01-05',
    periodCount: 6,
    timetableCount: 3,
  };

  test.each([
    [{ today: '2027-01-04' }, 'no lessons until it starts on Jan 5, 2027'],
    [{ today: '2027-05-29' }, 'It ended on May 28, 2027'],
    [{ periodCount: 0 }, 'no period times'],
    [{ timetableCount: 0 }, 'no timetables'],
  ])('warns for %j', (overrides, expected) => {
    expect(describeSemesterSwitch({ ...READY_SWITCH, ...overrides })).toContain(expected);
  });

  test('does not report timetables that are not loaded as missing', () => {
    expect(describeSemesterSwitch({ ...READY_SWITCH, timetableCount: null })).toMatch(
      /Everything in Fall is kept\.$/,
    );
  });
});

describe('the set-up checklist', () => {
  const admin = buildMembership({ role: 'admin' });

  test('starts with no complete step', () => {
    expect(getSetupProgress(buildSchedule({ semesters: [] }), [admin], [])).toEqual({
      semester: false,
      periods: false,
      invite: false,
    });
  });

  test('requires the semester to be active', () => {
    expect(getSetupProgress(buildSchedule({ semesters: [SPRING] }), [admin], []).semester).toBe(
      false,
    );
  });

  test('is complete with an active semester, periods and a teacher code', () => {
    expect(getSetupProgress(calendar, [admin], [buildInviteCode({ role: 'teacher' })])).toEqual({
      semester: true,
      periods: true,
      invite: true,
    });
  });
});

test('the time zone options start with the current zone', () => {
  expect(getTimeZoneOptions('America/New_York')[0]).toEqual({
    value: 'America/New_York',
    label: 'America / New York',
  });
});

test.each([
  ['the active semester on its last day', '2026-12-18', FALL],
  ['the next semester once the active one has ended', '2026-12-19', SPRING],
  ['the active semester once every semester has ended', '2027-06-01', FALL],
])('findTimetableSemester returns %s', (_description, today, expectedSemester) => {
  expect(findTimetableSemester([FALL, SPRING], today)).toBe(expectedSemester);
});
