import {
  buildCopyFields,
  type CopyPreview,
  previewWeekCopy,
  previewWeeklyRepeat,
} from '@/lib/plans/planCopies';
import { buildGoal } from '@/test/support/builders';
import {
  buildMathPlan,
  buildMathSlot,
  buildPlanningData,
  indexById,
} from '@/test/support/planning';
import { buildDayOff } from '@/test/support/schedules';

const MONDAY = '2026-09-14';
const NEXT_MONDAY = '2026-09-21';
const plan = buildMathPlan(MONDAY);

function listOutcomes(previews: CopyPreview[]) {
  return previews.map(({ target, skipReason }) => [target.date, skipReason]);
}

function previewNextWeek(overrides: Parameters<typeof buildPlanningData>[0]) {
  return previewWeekCopy(buildPlanningData({ plans: [plan], ...overrides }), NEXT_MONDAY);
}

describe('previewWeeklyRepeat', () => {
  test('includes the end date and skips a day off', () => {
    const data = buildPlanningData({ calendarDays: [buildDayOff('2026-09-28')] });
    expect(listOutcomes(previewWeeklyRepeat(data, plan, '2026-10-05'))).toEqual([
      [NEXT_MONDAY, null],
      ['2026-09-28', 'noSchool'],
      ['2026-10-05', null],
    ]);
  });

  test('repeats a plan without a slot in its own period', () => {
    const standalonePlan = buildMathPlan(MONDAY, { slotId: null, period: 3 });
    expect(previewWeeklyRepeat(buildPlanningData(), standalonePlan, NEXT_MONDAY)).toMatchObject([
      { skipReason: null, target: { period: 3, scheduled: null } },
    ]);
  });
});

describe('previewWeekCopy', () => {
  test('copies each plan to the same weekday', () => {
    expect(listOutcomes(previewNextWeek({ plans: [plan, buildMathPlan('2026-09-18')] }))).toEqual([
      [NEXT_MONDAY, null],
      ['2026-09-25', null],
    ]);
  });

  test.each(['teacher1', 'teacher2'])('skips a lesson that %s has planned', (authorId) => {
    const plans = [plan, buildMathPlan(NEXT_MONDAY, { authorId })];
    expect(previewNextWeek({ plans })).toMatchObject([{ skipReason: 'alreadyPlanned' }]);
  });

  test('skips a plan without a slot that was already copied', () => {
    const plans = [MONDAY, NEXT_MONDAY].map((date) =>
      buildMathPlan(date, { slotId: null, period: 3 }),
    );
    expect(previewNextWeek({ plans })).toMatchObject([{ skipReason: 'alreadyPlanned' }]);
  });

  test("omits a co-teacher's plans", () => {
    expect(previewNextWeek({ plans: [{ ...plan, authorId: 'teacher2' }] })).toEqual([]);
  });

  test('skips a plan whose subject is no longer taught on that weekday', () => {
    expect(previewNextWeek({ slots: [buildMathSlot({ subject: 'Art' })] })).toMatchObject([
      { skipReason: 'noLesson' },
    ]);
  });

  test('follows a lesson that moved to another period', () => {
    expect(previewNextWeek({ slots: [buildMathSlot({ period: 2 })] })).toMatchObject([
      { skipReason: null, target: { period: 2 } },
    ]);
  });

  test('never copies two plans to one lesson', () => {
    const plans = [plan, buildMathPlan(MONDAY, { id: 'second', period: 2 })];
    expect(previewNextWeek({ plans, slots: [buildMathSlot({ period: 2 })] })).toMatchObject([
      { source: { period: 1 }, skipReason: 'noLesson' },
      { source: { period: 2 }, skipReason: null },
    ]);
  });
});

describe('buildCopyFields', () => {
  const target = {
    date: NEXT_MONDAY,
    period: 2,
    subject: 'Math',
    studentIds: ['student1'],
    scheduled: null,
  };

  test("drops inactive goals and other students' goals", () => {
    const goals = [
      buildGoal({ id: 'active' }),
      buildGoal({ id: 'achieved', status: 'achieved' }),
      buildGoal({ id: 'otherStudent', studentId: 'student2' }),
    ];
    const source = { ...plan, goalIds: ['active', 'achieved', 'otherStudent', 'notDownloaded'] };
    expect(buildCopyFields({ source, target }, 'teacher1', indexById(goals)).goalIds).toEqual([
      'active',
      'notDownloaded',
    ]);
  });

  test.each([
    ['Math', 'Money'],
    ['Art', 'Art'],
  ])('a Math plan titled Money that is copied to %s is titled %s', (subject, expectedSubject) => {
    const copy = { source: { ...plan, subject: 'Money' }, target: { ...target, subject } };
    expect(buildCopyFields(copy, 'teacher1', new Map()).subject).toBe(expectedSubject);
  });
});
