import { getStandalonePlanFlag, listDayOffPlans } from '@/lib/plans/planFlags';
import { filterDayByStudent, getPlannerDay } from '@/lib/plans/planner';
import { buildLessonLog } from '@/test/support/builders';
import { buildMathPlan, buildMathSlot, buildPlanningData } from '@/test/support/planning';
import { buildDayOff } from '@/test/support/schedules';

const MONDAY = '2026-09-14';
const plan = buildMathPlan(MONDAY);

function listMondayEntries(overrides: Parameters<typeof buildPlanningData>[0]) {
  return getPlannerDay(buildPlanningData(overrides), MONDAY).entries;
}

describe('lesson status', () => {
  test('a lesson without a plan is unplanned', () => {
    expect(listMondayEntries({})).toMatchObject([{ status: 'unplanned', plan: null }]);
  });

  test('a lesson with a plan is planned', () => {
    expect(listMondayEntries({ plans: [plan] })).toMatchObject([{ status: 'planned', plan }]);
  });

  test('a lesson can be taught without a plan', () => {
    expect(listMondayEntries({ logs: [buildLessonLog({ taught: true })] })).toMatchObject([
      { status: 'taught' },
    ]);
  });

  test('an absence does not make a lesson taught', () => {
    const logs = [buildLessonLog({ absentStudentIds: ['student1'] })];
    expect(listMondayEntries({ logs })).toMatchObject([{ status: 'unplanned' }]);
  });
});

describe('linking a plan to a lesson', () => {
  test('a plan with an edited subject stays linked', () => {
    expect(listMondayEntries({ plans: [{ ...plan, subject: 'Money' }] })).toMatchObject([
      { status: 'planned' },
    ]);
  });

  test('a plan stays linked when only the location of its slot changes', () => {
    const slots = [buildMathSlot({ location: 'inclusive' })];
    expect(listMondayEntries({ slots, plans: [plan] })).toMatchObject([{ status: 'planned' }]);
  });

  test('a plan whose slot is deleted keeps its date, period and subject', () => {
    expect(listMondayEntries({ slots: [], plans: [plan] })).toMatchObject([
      { plan, lesson: { date: MONDAY, period: 1, subject: 'Math', scheduled: null } },
    ]);
  });

  test('another subject that moves into the slot does not take the plan', () => {
    expect(
      listMondayEntries({ slots: [buildMathSlot({ subject: 'Art' })], plans: [plan] }),
    ).toMatchObject([
      { plan: null, lesson: { subject: 'Art' } },
      { plan, lesson: { scheduled: null } },
    ]);
  });

  test("the user's plan takes precedence over a co-teacher's", () => {
    const coTeacherPlan = { ...plan, id: 'a', authorId: 'teacher2' };
    expect(listMondayEntries({ plans: [coTeacherPlan, plan] })).toMatchObject([{ plan }]);
  });

  test('two plans that two devices created for one lesson are both listed', () => {
    const secondPlan = { ...plan, id: 'second' };
    expect(listMondayEntries({ plans: [plan, secondPlan] })).toMatchObject([
      { plan },
      { plan: secondPlan },
    ]);
  });
});

test.each([
  ['student1', 1],
  ['added', 1],
  ['other', 0],
])('filtering by student %s leaves %i entries', (studentId, expectedCount) => {
  const day = getPlannerDay(
    buildPlanningData({ plans: [{ ...plan, studentIds: ['added'] }] }),
    MONDAY,
  );
  expect(filterDayByStudent(day, studentId).entries).toHaveLength(expectedCount);
});

describe('flags', () => {
  const calendarDays = [buildDayOff(MONDAY)];
  const { schedule } = buildPlanningData({ calendarDays });

  test('a plan on a day off stays listed', () => {
    expect(listMondayEntries({ calendarDays, plans: [plan] })).toMatchObject([{ plan }]);
  });

  test.each([
    ['dayOff', plan],
    ['noSchool', buildMathPlan('2027-01-04')],
    ['notOnTimetable', buildMathPlan('2026-09-15', { period: 3 })],
    [null, buildMathPlan('2026-09-15', { period: 3, slotId: null })],
  ])('a standalone plan has the flag %s', (expectedFlag, standalonePlan) => {
    expect(getStandalonePlanFlag(schedule, standalonePlan)).toBe(expectedFlag);
  });

  test('the notice lists only plans on a day off', () => {
    expect(listDayOffPlans(schedule, [buildMathPlan('2026-09-15'), plan], MONDAY)).toEqual([plan]);
  });

  test('the notice omits past days off', () => {
    expect(listDayOffPlans(schedule, [plan], '2026-09-15')).toEqual([]);
  });
});
