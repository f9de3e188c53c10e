import { range } from 'es-toolkit/math';

import { WEEKDAYS } from '@/constants/enums';
import { listReminders } from '@/lib/reminders/reminders';
import { addMinutes } from '@/lib/time/clockTimes';
import {
  buildBellSchedule,
  buildMembership,
  buildPeriodTime,
  buildSemester,
  buildSlot,
  buildStaff,
  buildStudent,
} from '@/test/support/builders';
import { GRIFFITHS_SCHOOL } from '@/test/support/publishedSchools';
import { buildDayOff, buildPeriodTimes } from '@/test/support/schedules';
import { buildUserSchedule } from '@/test/support/userSchedules';

const MONDAY_MORNING = '2026-09-14T07:00Z';
const DAILY_SLOTS = WEEKDAYS.map((weekday) => buildSlot({ weekday }));

function listFireTimes(userSchedule, now = MONDAY_MORNING, leadMinutes = 10) {
  const reminders = listReminders(userSchedule, leadMinutes, Date.parse(now));
  return reminders.map(({ firesAt }) => new Date(firesAt).toISOString().slice(0, 16));
}

function getFirstReminder(slot) {
  return listReminders(buildUserSchedule({ slots: [slot] }), 10, Date.parse(MONDAY_MORNING))[0];
}

test.each([
  [5, '2026-09-14T08:55'],
  [10, '2026-09-14T08:50'],
  [15, '2026-09-14T08:45'],
])('fires %i minutes before the lesson', (leadMinutes, expectedTime) => {
  const userSchedule = buildUserSchedule({ slots: DAILY_SLOTS });
  expect(listFireTimes(userSchedule, MONDAY_MORNING, leadMinutes)[0]).toBe(expectedTime);
});

test('has the subject, time and room, and targets the lesson', () => {
  const slot = buildSlot({ room: 'Room 104' });
  expect(getFirstReminder(slot)).toMatchObject({
    title: 'Math',
    body: 'Starts at 9:00 AM · Room 104',
    target: { kind: 'lesson', date: '2026-09-14', slotId: slot.id },
  });
});

test("omits a student's name that was typed into the subject or room", () => {
  expect(getFirstReminder(buildSlot({ subject: 'Mina', room: 'Kang’s desk' }))).toMatchObject({
    title: 'Special class',
    body: 'Starts at 9:00 AM · … desk',
  });
});

test('covers the next 7 days and excludes a time that has passed', () => {
  expect(listFireTimes(buildUserSchedule({ slots: DAILY_SLOTS }), '2026-09-14T08:50Z')).toEqual(
    ['15', '16', '17', '18', '21'].map((day) => `2026-09-${day}T08:50`),
  );
});

test('keeps the local time across the start of daylight saving', () => {
  const semesters = [buildSemester({ startDate: '2026-01-05', endDate: '2026-06-12' })];
  const userSchedule = buildUserSchedule({ semesters, slots: DAILY_SLOTS }, 'America/New_York');
  expect(listFireTimes(userSchedule, '2026-03-06T15:00-05:00')[0]).toBe('2026-03-09T12:50');
});

test("uses the school's date when the phone is in another time zone", () => {
  const semesters = [buildSemester({ startDate: '2025-09-01', endDate: '2025-12-19' })];
  const slots = [buildSlot({ weekday: 2, period: 2 })];
  const userSchedule = buildUserSchedule({ semesters, slots }, 'Asia/Seoul');
  expect(listFireTimes(userSchedule, '2025-09-08T17:10-07:00')[0]).toBe('2025-09-09T00:40');
});

test('skips a day off but not the same weekday a week later', () => {
  const userSchedule = buildUserSchedule({
    semesters: [buildSemester({ startDate: '2025-09-01', endDate: '2025-12-19' })],
    calendarDays: [buildDayOff('2025-11-27')],
    slots: [buildSlot({ weekday: 4 })],
  });
  expect(listFireTimes(userSchedule, '2025-11-27T06:00Z')).toEqual(['2025-12-04T08:50']);
});

test("follows the date's bell schedule", () => {
  const userSchedule = buildUserSchedule({
    ...GRIFFITHS_SCHOOL,
    slots: [buildSlot({ weekday: 3, period: 2 })],
  });
  expect(listFireTimes(userSchedule)).toEqual(['2026-09-16T08:26']);
});

test('fires on the previous date for a lesson just after midnight', () => {
  const periodTimes = buildPeriodTimes('00:05-00:45');
  const userSchedule = buildUserSchedule({ periodTimes, slots: [buildSlot({ weekday: 2 })] });
  expect(listFireTimes(userSchedule)).toEqual(['2026-09-14T23:55']);
});

test('fires once for two lessons with the same start time', () => {
  const userSchedule = buildUserSchedule({
    students: [buildStudent(), buildStudent({ id: 'student2', name: 'Owen Baker' })],
    slots: [
      buildSlot({ weekday: 2 }),
      buildSlot({ weekday: 2, ownerId: 'student2', subject: 'Speech' }),
    ],
  });
  expect(listFireTimes(userSchedule)).toEqual(['2026-09-15T08:50']);
});

test("skips another teacher's lesson", () => {
  const slots = [buildSlot({ teacherId: 'teacher2' })];
  expect(listFireTimes(buildUserSchedule({ slots }))).toEqual([]);
});

test('skips a semester that is not active', () => {
  const semesters = [buildSemester({ active: false })];
  expect(listFireTimes(buildUserSchedule({ semesters, slots: DAILY_SLOTS }))).toEqual([]);
});

test('reminds a staff member of the slots that name them', () => {
  const slots = [buildSlot({ weekday: 2, staffIds: ['staff1'] }), buildSlot({ weekday: 3 })];
  const user = buildMembership({ userId: 'aide1', role: 'staff', staffId: 'staff1' });
  const userSchedule = { ...buildUserSchedule({ staff: [buildStaff()], slots }), user };
  expect(listFireTimes(userSchedule)).toEqual(['2026-09-15T08:50']);
});

test('keeps the soonest 64 when two grades have different bells', () => {
  const periods = range(10).map((index) => ({
    number: index + 1,
    start: addMinutes('08:00', 40 * index),
    end: addMinutes('08:20', 40 * index),
  }));
  const students = [buildStudent(), buildStudent({ id: 'student2', grade: 8 })];
  const userSchedule = buildUserSchedule({
    students,
    periodTimes: periods.map(buildPeriodTime),
    bellSchedules: [
      buildBellSchedule({
        grades: [8],
        everyday: true,
        periods: periods.map((period) => ({ ...period, start: addMinutes(period.start, 5) })),
      }),
    ],
    slots: students.flatMap(({ id }) =>
      WEEKDAYS.flatMap((weekday) =>
        periods.map(({ number }) => buildSlot({ ownerId: id, weekday, period: number })),
      ),
    ),
  });

  const fireTimes = listFireTimes(userSchedule);

  expect(fireTimes).toHaveLength(64);
  expect(fireTimes.at(-1)).toBe('2026-09-17T08:35');
});
