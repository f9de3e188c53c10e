import {
  buildEntryTrim,
  countMarkedDates,
  listEntriesOutsideRange,
} from '@/lib/semesters/calendarEntries';
import { getMonthMarkings } from '@/lib/semesters/dayMarkings';
import { createEntrySchema, getEntryValues, getNewEntryValues } from '@/lib/semesters/entryForm';
import { buildCalendarDay } from '@/test/support/builders';
import { getFieldErrors } from '@/test/support/fieldErrors';
import { BAYLESS_SEMESTER, GRIFFITHS_SCHOOL } from '@/test/support/publishedSchools';
import { buildDateAssignment, buildSchedule } from '@/test/support/schedules';

const FALL_BREAK = buildCalendarDay({
  name: 'Fall break',
  startDate: '2024-10-18',
  endDate: '2024-10-22',
});
const MINIMUM_DAY = buildDateAssignment('2024-10-17', 'minimumDay');

function buildSettings(calendarDays) {
  return buildSchedule({
    ...GRIFFITHS_SCHOOL,
    semesters: [BAYLESS_SEMESTER],
    calendarDays,
  }).getSemesterSettings(BAYLESS_SEMESTER.id);
}

const settings = buildSettings([FALL_BREAK, MINIMUM_DAY]);

test('the count of days off excludes weekends', () => {
  expect(countMarkedDates(settings.calendarDays, null)).toBe(3);
});

test('the dates of a deleted schedule are not calendar entries', () => {
  expect(buildSettings([buildDateAssignment('2024-10-17', 'deleted')]).calendarDays).toEqual([]);
});

describe('new semester dates', () => {
  const range = { startDate: '2024-08-20', endDate: '2024-10-18' };

  test('affect only the entries that extend outside them', () => {
    expect(listEntriesOutsideRange(settings.calendarDays, range)).toEqual([FALL_BREAK]);
  });

  test('clamp an entry that is partly outside', () => {
    expect(buildEntryTrim(FALL_BREAK, range).fields).toEqual({
      startDate: '2024-10-18',
      endDate: '2024-10-18',
    });
  });

  test('delete an entry that is wholly outside', () => {
    expect(buildEntryTrim(FALL_BREAK, { ...range, endDate: '2024-10-17' }).fields).toBeNull();
  });
});

describe('the entry form', () => {
  function getErrors(date, overrides) {
    const input = { ...getNewEntryValues(date), name: 'Holiday', ...overrides };
    return getFieldErrors(createEntrySchema('new', BAYLESS_SEMESTER, settings), input);
  }

  test.each([
    ['an unnamed day off', '2024-10-01', { name: '  ' }, 'name', 'Name the day off'],
    ['reversed dates', '2024-10-02', { endDate: '2024-10-01' }, 'endDate', 'before the first day'],
    [
      'a date after the semester',
      '2024-12-20',
      { endDate: '2024-12-23' },
      'endDate',
      'Dec 20, 2024',
    ],
    ['a weekend', '2024-10-05', {}, 'startDate', 'Choose a weekday'],
    [
      'a second day off',
      '2024-10-22',
      { endDate: '2024-10-23' },
      'startDate',
      'already off for Fall break',
    ],
    [
      'bells on a day off',
      '2024-10-21',
      { bellScheduleId: 'minimumDay' },
      'startDate',
      'already off for Fall break',
    ],
    [
      'a repeated schedule',
      '2024-10-17',
      { bellScheduleId: 'minimumDay' },
      'startDate',
      'Minimum day already rings',
    ],
    [
      'a tie',
      '2024-10-17',
      { bellScheduleId: 'wednesday' },
      'bellScheduleId',
      'Minimum day already rings on Oct 17',
    ],
  ])('rejects %s', (_name, date, overrides, field, message) => {
    expect(getErrors(date, overrides)).toEqual({ [field]: expect.stringContaining(message) });
  });

  test.each([
    ['a day off', {}],
    ['one grade’s unnamed bells', { bellScheduleId: 'grade8', name: '' }],
  ])('accepts %s on a date with other bells', (_name, overrides) => {
    expect(getErrors('2024-10-17', overrides)).toEqual({});
  });

  test('does not compare an entry with itself', () => {
    const schema = createEntrySchema(FALL_BREAK.id, BAYLESS_SEMESTER, settings);
    expect(getFieldErrors(schema, getEntryValues(FALL_BREAK))).toEqual({});
  });
});

describe('the month markings', () => {
  const markings = getMonthMarkings('2024-10', {
    semester: BAYLESS_SEMESTER,
    settings: buildSettings([FALL_BREAK, { ...MINIMUM_DAY, endDate: '2024-10-18' }]),
    today: '2024-10-01',
  });

  test('name an assigned schedule', () => {
    expect(markings['2024-10-17']).toMatchObject({
      marked: true,
      accessibilityLabel: 'Thursday, October 17, Minimum day',
    });
  });

  test('give a day off precedence over a schedule', () => {
    expect(markings['2024-10-18']).toMatchObject({ inactive: true, marked: false });
  });

  test('leave a weekend inside a break unmarked', () => {
    expect(markings['2024-10-19']).toMatchObject({ disabled: true, inactive: false });
  });
});
