import { getBells } from '@/lib/calendar/bells';
import { findSemester } from '@/lib/calendar/dateStatus';
import { buildBellSchedule, buildSemester } from '@/test/support/builders';
import { buildDateAssignment, buildSchedule } from '@/test/support/schedules';

// Devices receive concurrently saved documents in either order, and must agree on the result.

const WEDNESDAY = '2026-10-14';

function listBothOrders(documents) {
  return [documents, [...documents].reverse()];
}

test.each([
  ['the active one', { active: true, startDate: '2026-10-01' }, 'b'],
  ['the one that starts first', { startDate: '2026-08-01' }, 'b'],
  ['the lower id, if they start together', {}, 'a'],
])('a date in two semesters belongs to %s', (_description, secondFields, expectedId) => {
  const sharedFields = { active: false, startDate: '2026-09-01', endDate: '2026-12-18' };
  const documents = [
    buildSemester({ id: 'a', ...sharedFields }),
    buildSemester({ id: 'b', ...sharedFields, ...secondFields }),
  ];
  const selectedIds = listBothOrders(documents).map(
    (semesters) => findSemester(buildSchedule({ semesters }), WEDNESDAY).id,
  );
  expect(selectedIds).toEqual([expectedId, expectedId]);
});

describe.each([
  ['every day', { everyday: true }, []],
  ['on a weekday', { weekdays: [3] }, []],
  ['on a date', {}, ['a', 'b'].map((id) => buildDateAssignment(WEDNESDAY, id))],
])('of two bell schedules that tie %s', (_description, scope, calendarDays) => {
  test.each([
    ['the first by name applies', 'Assembly', 'b'],
    ['the lower id applies if the names are equal', 'Late start', 'a'],
  ])('%s', (_rule, secondName, expectedId) => {
    const documents = [
      buildBellSchedule({ id: 'a', name: 'Late start', ...scope }),
      buildBellSchedule({ id: 'b', name: secondName, ...scope }),
    ];
    const selectedIds = listBothOrders(documents).map(
      (bellSchedules) =>
        getBells(buildSchedule({ bellSchedules, calendarDays }), WEDNESDAY, 3).bellSchedule.id,
    );
    expect(selectedIds).toEqual([expectedId, expectedId]);
  });
});
