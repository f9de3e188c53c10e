import { WEEKDAYS } from '@/constants/enums';
import { containsInstant, getTodayContent, getWeeklyContent } from '@/lib/widgets/content';
import { createWidgetSnapshot } from '@/lib/widgets/snapshot';
import { buildSemester, buildSlot, buildStudent } from '@/test/support/builders';
import { GRIFFITHS_SCHOOL } from '@/test/support/publishedSchools';
import { buildDateAssignment, buildDayOff, buildPeriodTimes } from '@/test/support/schedules';
import { buildUserSchedule } from '@/test/support/userSchedules';

const MONDAY = '2026-09-14';
const SMALL_CAPACITY = { rowCount: 3, columnCount: 1 };
const FALL_2025 = buildSemester({ startDate: '2025-09-01', endDate: '2025-12-19' });
const DAILY_SLOTS = WEEKDAYS.map((weekday) =>
  buildSlot({ weekday, subject: `Subject ${weekday}` }),
);

function buildSnapshot(data, today = MONDAY, timeZone = 'UTC') {
  return createWidgetSnapshot(buildUserSchedule({ slots: DAILY_SLOTS, ...data }, timeZone), today);
}

function getToday(snapshot, now) {
  return getTodayContent(snapshot, Date.parse(now), SMALL_CAPACITY);
}

function listVisibleSlots(snapshot, now) {
  return getToday(snapshot, now).columns.flat();
}

function listCurrentSlots(snapshot, now) {
  return listVisibleSlots(snapshot, now).filter((slot) => containsInstant(slot, Date.parse(now)));
}

describe('the Today widget', () => {
  test("lists Tuesday from Monday's snapshot", () => {
    expect(listVisibleSlots(buildSnapshot({}), '2026-09-15T07:00Z')).toMatchObject([
      { subject: 'Subject 2' },
    ]);
  });

  test("uses the school's date and time when the phone is in another time zone", () => {
    const snapshot = buildSnapshot({ semesters: [FALL_2025] }, '2025-09-08', 'Asia/Seoul');
    expect(listCurrentSlots(snapshot, '2025-09-08T17:10-07:00')).toMatchObject([
      { weekday: 2, start: '09:00', end: '09:40' },
    ]);
  });

  test.each([
    ['11:59', 1],
    ['12:00', 2],
  ])('at %s, only period %i of two adjacent periods is current', (time, period) => {
    const snapshot = buildSnapshot({
      periodTimes: buildPeriodTimes('10:55-12:00 12:00-12:50'),
      slots: [buildSlot({ period: 1 }), buildSlot({ period: 2 })],
    });
    expect(listCurrentSlots(snapshot, `${MONDAY}T${time}Z`)).toMatchObject([{ period }]);
  });

  test("uses the bell schedule assigned to next week's date", () => {
    const calendarDays = [buildDateAssignment('2026-09-25', 'minimumDay')];
    const snapshot = buildSnapshot({ ...GRIFFITHS_SCHOOL, calendarDays });
    expect(listVisibleSlots(snapshot, '2026-09-25T07:00Z')).toMatchObject([{ end: '08:33' }]);
  });

  test("lists the user's own lesson when a period has two", () => {
    const snapshot = buildSnapshot({
      students: [buildStudent(), buildStudent({ id: 'student2', name: 'Owen Baker' })],
      slots: [
        buildSlot({ subject: 'Art', teacherId: 'teacher2' }),
        buildSlot({ ownerId: 'student2' }),
      ],
    });
    expect(listVisibleSlots(snapshot, `${MONDAY}T07:00Z`)).toMatchObject([{ subject: 'Math' }]);
  });

  test.each([
    ['07:00', [1, 2, 3], '+3 more'],
    ['10:00', [3, 4, 5], '+1 more'],
    ['18:00', [4, 5, 6], 'Sep 14'],
  ])('at %s, fits six periods into three rows as %j', (time, expectedPeriods, detail) => {
    const slots = [1, 2, 3, 4, 5, 6].map((period) => buildSlot({ period }));
    const snapshot = buildSnapshot({ ...GRIFFITHS_SCHOOL, slots });
    expect(getToday(snapshot, `${MONDAY}T${time}Z`)).toMatchObject({
      detail,
      columns: [expectedPeriods.map((period) => ({ period }))],
    });
  });

  test('covers the last hour of the 25-hour day on which daylight saving ends', () => {
    const snapshot = buildSnapshot({}, '2026-10-30', 'America/New_York');
    expect(getToday(snapshot, '2026-11-01T23:30-05:00')).toMatchObject({
      title: 'Sun',
      message: 'No school today',
    });
  });
});

describe('a day off', () => {
  const calendarDays = [buildDayOff('2025-11-27', 'Thanksgiving')];
  const snapshot = buildSnapshot({ semesters: [FALL_2025], calendarDays }, '2025-11-24');

  test('is named by the Today widget', () => {
    expect(getToday(snapshot, '2025-11-27T08:00Z').message).toBe('No school today: Thanksgiving');
  });

  test('replaces its column in the Weekly widget', () => {
    const { columns } = getWeeklyContent(snapshot, Date.parse('2025-11-24T08:00Z'));
    expect(columns[3].cells).toMatchObject([{ text: 'No school' }]);
  });

  test('does not affect the same weekday a week later', () => {
    expect(listVisibleSlots(snapshot, '2025-12-04T08:00Z')).toMatchObject([
      { subject: 'Subject 4' },
    ]);
  });
});

describe('the Weekly widget', () => {
  test('has five columns with one cell for each period in use', () => {
    const slots = [buildSlot(), buildSlot({ weekday: 5, period: 3, subject: 'Art' })];
    const { columns } = getWeeklyContent(buildSnapshot({ slots }), Date.parse(MONDAY));
    expect(columns.map(({ cells }) => cells.map(({ text }) => text))).toEqual([
      ['Math', ''],
      ['', ''],
      ['', ''],
      ['', ''],
      ['', 'Art'],
    ]);
  });

  test.each([
    ['2026-09-20T23:59Z', '2026-09-14'],
    ['2026-09-21T00:00Z', '2026-09-21'],
  ])('at %s, starts on %s', (now, expectedDate) => {
    expect(getWeeklyContent(buildSnapshot({}), Date.parse(now)).columns[0].day.date).toBe(
      expectedDate,
    );
  });
});

describe.each([
  ['Today', getTodayContent],
  ['Weekly', getWeeklyContent],
])('the message of the %s widget', (_name, getContent) => {
  test('is "No timetable" for a user without slots', () => {
    const snapshot = buildSnapshot({ slots: [] });
    expect(getContent(snapshot, Date.parse(MONDAY), SMALL_CAPACITY).message).toBe('No timetable');
  });

  test("asks to open the app after the snapshot's last day", () => {
    const now = Date.parse('2026-09-28T00:00Z');
    expect(getContent(buildSnapshot({}), now, SMALL_CAPACITY).message).toBe(
      'Open Stepbell to update',
    );
  });
});

test("the snapshot contains no student's name, even from typed text", () => {
  const snapshot = buildSnapshot({
    students: [
      buildStudent(),
      buildStudent({ id: 'student2', name: 'Owen Baker', archived: true }),
    ],
    slots: [buildSlot({ subject: 'Speech with Mina', room: 'Owen’s corner', note: 'Kang' })],
    calendarDays: [buildDayOff('2026-09-15', 'Baker family meeting')],
  });
  expect(JSON.stringify(snapshot.weeks)).not.toMatch(/mina|kang|owen|baker/i);
});
