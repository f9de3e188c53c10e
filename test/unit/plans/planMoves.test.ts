import { buildMoveFields, findMoveOptions } from '@/lib/plans/planMoves';
import { buildLessonLog, buildSchoolClass, buildStudent } from '@/test/support/builders';
import { buildMathPlan, buildMathSlot, buildPlanningData } from '@/test/support/planning';
import { buildClassSlot, buildDayOff } from '@/test/support/schedules';

const MONDAY = '2026-09-14';
const TUESDAY = '2026-09-15';
const WEDNESDAY = '2026-09-16';
const plan = buildMathPlan(MONDAY);

function findTarget(overrides: Parameters<typeof buildPlanningData>[0], today = MONDAY) {
  return findMoveOptions(buildPlanningData({ plans: [plan], ...overrides }), plan, today)
    ?.directMove.target;
}

test('a plan moves past days off', () => {
  expect(findTarget({ calendarDays: [buildDayOff(MONDAY), buildDayOff(TUESDAY)] })?.date).toBe(
    WEDNESDAY,
  );
});

test('a plan moves to a later lesson of its subject on the same day', () => {
  const slots = [
    buildMathSlot(),
    buildMathSlot({ period: 2, subject: 'Art' }),
    buildMathSlot({ period: 3 }),
  ];
  expect(findTarget({ slots })).toMatchObject({ date: MONDAY, period: 3 });
});

test('a plan follows its slot to an earlier period of the same day', () => {
  const standalonePlan = buildMathPlan(MONDAY, { period: 3 });
  const options = findMoveOptions(
    buildPlanningData({ plans: [standalonePlan] }),
    standalonePlan,
    MONDAY,
  );
  expect(options?.directMove.target).toMatchObject({ date: MONDAY, period: 1 });
});

test('a plan never moves to a past date', () => {
  expect(findTarget({}, WEDNESDAY)?.date).toBe(WEDNESDAY);
});

test('a plan never moves to a taught lesson', () => {
  expect(findTarget({ logs: [buildLessonLog({ date: TUESDAY, taught: true })] })?.date).toBe(
    WEDNESDAY,
  );
});

test("a plan never moves to the same subject in the student's inclusive class", () => {
  const target = findTarget({
    schoolClasses: [buildSchoolClass({ id: 'class1', kind: 'inclusive' })],
    students: [buildStudent({ inclusiveClassId: 'class1' })],
    slots: [
      buildMathSlot(),
      buildClassSlot('class1', { weekday: 2, period: 1, subject: 'Math', location: 'inclusive' }),
    ],
  });
  expect(target?.date).toBe('2026-09-21');
});

test('there is no move after the last lesson of the semester', () => {
  const lastPlan = buildMathPlan('2026-12-18');
  expect(findMoveOptions(buildPlanningData({ plans: [lastPlan] }), lastPlan, MONDAY)).toBeNull();
});

describe('when the next lesson has a plan', () => {
  const tuesdayPlan = buildMathPlan(TUESDAY);

  test('the direct move skips that lesson', () => {
    expect(findTarget({ plans: [plan, tuesdayPlan] })?.date).toBe(WEDNESDAY);
  });

  test('the shift moves each plan by one lesson', () => {
    const options = findMoveOptions(
      buildPlanningData({ plans: [plan, tuesdayPlan] }),
      plan,
      MONDAY,
    );
    expect(options?.shiftMoves).toMatchObject([
      { plan, target: { date: TUESDAY } },
      { plan: tuesdayPlan, target: { date: WEDNESDAY } },
    ]);
  });

  test("the shift does not move a co-teacher's plan", () => {
    const plans = [plan, { ...tuesdayPlan, authorId: 'teacher2' }];
    const options = findMoveOptions(buildPlanningData({ plans }), plan, MONDAY);
    expect(options?.shiftMoves).toMatchObject([{ plan, target: { date: WEDNESDAY } }]);
  });
});

test("a moved plan keeps its students and gains the target's", () => {
  const target = {
    date: TUESDAY,
    period: 1,
    subject: 'Math',
    studentIds: ['student2'],
    scheduled: null,
  };
  expect(buildMoveFields({ plan, target }).studentIds).toEqual(['student1', 'student2']);
});
