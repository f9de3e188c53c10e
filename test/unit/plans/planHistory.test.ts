import { findPreviousPlan, searchPlans } from '@/lib/plans/planHistory';
import { buildGoal, buildStudent } from '@/test/support/builders';
import { buildMathPlan, indexById } from '@/test/support/planning';

describe('findPreviousPlan', () => {
  const link = buildMathPlan('2026-09-16');

  test('returns the latest earlier plan', () => {
    const plans = ['2026-09-15', '2026-09-17', '2026-09-14'].map((date) => buildMathPlan(date));
    expect(findPreviousPlan(plans, link)?.date).toBe('2026-09-15');
  });

  test.each([
    ['another subject', { lessonSubject: 'Art' }],
    ['other students', { studentIds: ['student2'] }],
  ])('ignores a plan with %s', (_description, overrides) => {
    expect(findPreviousPlan([buildMathPlan('2026-09-15', overrides)], link)).toBeNull();
  });
});

describe('searchPlans', () => {
  const references = {
    studentsById: indexById([buildStudent({ id: 'jose', name: 'Núñez, José' })]),
    goalsById: indexById([buildGoal({ text: 'Ties shoelaces' })]),
  };
  const earlierPlan = buildMathPlan('2026-09-14', {
    studentIds: ['jose'],
    goalIds: ['goal1'],
    materials: 'Real coins',
  });
  const laterPlan = buildMathPlan('2026-09-15');

  test.each(['nunez', ' COINS ', 'shoelaces', 'math jose'])('matches "%s"', (query) => {
    expect(searchPlans([earlierPlan, laterPlan], query, references)).toEqual([earlierPlan]);
  });

  test('lists all plans, latest first, for a blank query', () => {
    expect(searchPlans([earlierPlan, laterPlan], '', references)).toEqual([laterPlan, earlierPlan]);
  });
});
