import './mockAppModules';

import { cleanup, fireEvent, screen } from '@testing-library/react-native';

import {
  buildGoal,
  buildGoalEvaluation,
  buildLessonPlan,
  buildMembership,
  buildSchool,
  buildSemester,
  buildStaff,
  buildStudent,
} from '@/test/support/builders';
import { buildScheduleData, buildStudentSlot } from '@/test/support/schedules';
import type { CollectionName, SchoolData } from '@/types/collections';

import {
  advanceTimers,
  CURRENT_TIME,
  endSampleSession,
  renderApp,
  startSampleSession,
} from './renderApp';

const ACCOUNT = { userId: 'teacher1', email: 'dana@maple.test', displayName: 'Dana' };
const MATH_SLOT = buildStudentSlot('mina', { weekday: 3, location: 'special', subject: 'Math' });
const LESSON_PATH = `/lessons/2026-10-14/${MATH_SLOT.id}`;

/** Opens `path` in a school with one student, whose only lesson is `MATH_SLOT`. */
async function openScreen(path: string, data: Partial<SchoolData<CollectionName>> = {}) {
  await startSampleSession(ACCOUNT, {
    schools: [buildSchool()],
    memberships: [buildMembership()],
    ...buildScheduleData({
      students: [buildStudent({ id: 'mina', name: 'Mina Kang' })],
      slots: [MATH_SLOT],
    }),
    ...data,
  });
  await renderApp(path);
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: CURRENT_TIME });
  await endSampleSession();
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
});

test('a goal that is created in a planned lesson is listed for scoring', async () => {
  const plan = buildLessonPlan({
    date: '2026-10-14',
    slotId: MATH_SLOT.id,
    studentIds: ['mina'],
    goalIds: [],
  });
  await openScreen(`/plans/${plan.id}`, { lessonPlans: [plan] });
  await pressButton('New goal for Mina Kang');
  fireEvent.changeText(screen.getByLabelText('Goal'), 'Counts to ten');
  await pressButton('Save goal');
  expect(screen.getByText('Goals · 0 of 1 scored')).toBeOnTheScreen();
});

test('a lesson with a clash opens Compare for the student', async () => {
  const artSlot = buildStudentSlot('mina', { weekday: 3, location: 'inclusive', subject: 'Art' });
  await openScreen(LESSON_PATH, { slots: [MATH_SLOT, artSlot] });
  await pressButton('Compare');
  expect(screen.getByText('1 clash: Wednesday, period 1')).toBeOnTheScreen();
});

test('the planner opens the first week of a semester that has not started', async () => {
  await openScreen('/plans', { semesters: [buildSemester({ startDate: '2026-11-02' })] });
  await pressButton('See Mon, Nov 2');
  expect(screen.getByText('Math')).toBeOnTheScreen();
});

test('the planner offers an administrator the first semester', async () => {
  await openScreen('/plans', { memberships: [buildMembership({ role: 'admin' })], semesters: [] });
  expect(screen.getByRole('button', { name: 'Set up a semester' })).toBeOnTheScreen();
});

test('the report offers the previous semester as a date range', async () => {
  const spring = buildSemester({
    id: 'spring',
    startDate: '2026-01-05',
    endDate: '2026-05-29',
    active: false,
  });
  await openScreen('/students/mina/report', { semesters: [spring, buildSemester()] });
  expect(screen.getByRole('radio', { name: 'Last semester' })).toBeOnTheScreen();
});

test('a staff member is assigned to a period of every weekday in one save', async () => {
  const staff = buildStaff();
  const mondaySlot = buildStudentSlot('mina', { weekday: 1 });
  await openScreen(`/staff/${staff.id}`, { staff: [staff], slots: [mondaySlot, MATH_SLOT] });
  fireEvent.press(screen.getByRole('button', { name: /^Monday, period 1:/ }));
  await advanceTimers();
  fireEvent.press(screen.getByRole('checkbox', { name: /Mina Kang/ }));
  fireEvent(screen.getByLabelText('Every day in period 1'), 'valueChange', true);
  await pressButton('Save lessons');
  expect(screen.getByText(/1\sh\s20\smin a week/)).toBeOnTheScreen();
});

test('saving a timetable shows a confirmation', async () => {
  await openScreen(`/timetables/${MATH_SLOT.timetableId}`);
  fireEvent.press(screen.getByRole('button', { name: /^Wednesday, period 1:/ }));
  await advanceTimers();
  fireEvent.changeText(screen.getByLabelText('Subject'), 'Art');
  await pressButton('Done');
  await pressButton('Save timetable');
  expect(screen.getByText('Timetable saved')).toBeOnTheScreen();
});

test('a goal past its target date is labeled overdue instead of on track', async () => {
  await openScreen('/students/mina?tab=goals', {
    goals: [buildGoal({ studentId: 'mina', targetDate: '2026-10-13' })],
    goalEvaluations: [buildGoalEvaluation({ studentId: 'mina', date: '2026-09-01', level: 2 })],
  });
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('a goal that is created during a break targets the end of the next semester', async () => {
  const winter = buildSemester({
    id: 'winter',
    startDate: '2026-10-19',
    endDate: '2026-12-11',
    active: false,
  });
  await openScreen('/students/mina?tab=goals', {
    semesters: [buildSemester({ endDate: '2026-10-09' }), winter],
  });
  await pressButton('New goal');
  fireEvent.changeText(screen.getByLabelText('Goal'), 'Counts to ten');
  await pressButton('Save goal');
  expect(screen.getByText(/^Target Dec 11/)).toBeOnTheScreen();
});
