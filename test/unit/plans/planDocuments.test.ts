import { buildDayDocument } from '@/lib/plans/planDocuments';
import { getPlannerDay } from '@/lib/plans/planner';
import { buildGoal, buildStudent } from '@/test/support/builders';
import {
  buildMathPlan,
  buildMathSlot,
  buildPlanningData,
  indexById,
} from '@/test/support/planning';

const MONDAY = '2026-09-14';

test('markup typed into any printed field is escaped', () => {
  const markup = '<img src=x>';
  const students = [buildStudent({ name: markup })];
  const goals = [buildGoal({ text: markup, levelLabels: Array(5).fill(markup) })];
  const plan = buildMathPlan(MONDAY, {
    goalIds: ['goal1'],
    lessonSubject: markup,
    subject: markup,
    activities: markup,
    materials: markup,
    evaluation: markup,
  });
  const data = buildPlanningData({
    students,
    plans: [plan],
    slots: [buildMathSlot({ subject: markup, room: markup })],
  });
  const references = { studentsById: indexById(students), goalsById: indexById(goals) };

  const { body } = buildDayDocument(getPlannerDay(data, MONDAY), markup, references);

  expect(body.markup).toContain('&lt;img src=x&gt;');
  expect(body.markup).not.toContain('<img');
});

test("a day's printout names a lesson that has no plan", () => {
  const references = { studentsById: new Map(), goalsById: new Map() };
  const { body } = buildDayDocument(getPlannerDay(buildPlanningData(), MONDAY), 'Dana', references);
  expect(body.markup).toMatch(/Math.*No plan written/s);
});
