import { uniq } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

import { RECORD_CATEGORIES } from '@/constants/enums';
import { buildSampleSchool } from '@/dev/seed';
import { isSubscriptionActive } from '@/lib/access';
import { getSemesterWeekNumber, isSchoolDay } from '@/lib/calendar/schoolDays';
import { getInviteCodeState } from '@/lib/codes';
import { isReadyToMarkAchieved } from '@/lib/goals/achievement';
import { getLatestEvaluation } from '@/lib/goals/evaluations';
import { getPace } from '@/lib/goals/progress';
import { findLesson, getStudentLessons } from '@/lib/schedule/lessons';
import { getStudentWeek } from '@/lib/schedule/placement';
import { createSchedule } from '@/lib/schedule/schedule';
import { getStaffWeek } from '@/lib/schedule/staffWeek';
import { getUserDay } from '@/lib/schedule/userDay';
import { getDaysBetween, getWeekDates, listDates } from '@/lib/time/dates';
import { getInstant } from '@/lib/time/zones';

const timeZone = 'America/Chicago';
const MONDAY_TO_SUNDAY = listDates({ startDate: '2026-10-12', endDate: '2026-10-18' });

describe.each(MONDAY_TO_SUNDAY)('the sample school on %s', (today) => {
  const school = buildSampleSchool({ today, timeZone });
  const { data, semesterId, studentIds, goalIds, mathLesson } = school;
  const schedule = createSchedule(data);
  const activeGoals = data.goals.filter((goal) => goal.status === 'active');

  function listEvaluations(goalId: string) {
    return data.goalEvaluations.filter((evaluation) => evaluation.goalId === goalId);
  }

  test('is in week 7 of the active semester', () => {
    const semester = data.semesters.find(({ active }) => active)!;
    expect(getSemesterWeekNumber(semester, mathLesson.date)).toBe(7);
  });

  test('has no day off in the current week', () => {
    expect(getWeekDates(today).filter((date) => !isSchoolDay(schedule, date))).toEqual([]);
  });

  test('has exactly one student clash', () => {
    const clashes = data.students.flatMap((student) =>
      getStudentWeek(schedule, student, semesterId)
        .filter(({ status }) => status === 'clash')
        .map(({ weekday, period }) => ({ studentId: student.id, weekday, period })),
    );
    expect(clashes).toEqual([{ studentId: studentIds.mina, weekday: 1, period: 3 }]);
  });

  test('has no staff clash', () => {
    expect(data.staff.flatMap(({ id }) => getStaffWeek(schedule, id, semesterId).clashes)).toEqual(
      [],
    );
  });

  test('gives the main teacher at most one lesson per period', () => {
    const user = { ...school.accounts.teacher, staffId: null };
    const periods = getUserDay(schedule, user, mathLesson.date).ownLessons.map(
      ({ period }) => period,
    );
    expect(periods.slice(0, 4)).toEqual([1, 2, 3, 4]);
    expect(periods).toEqual(uniq(periods));
  });

  test('plans mathLesson with three goals of two students', () => {
    expect(data.lessonPlans.find(({ id }) => id === mathLesson.planId)).toMatchObject({
      date: mathLesson.date,
      slotId: mathLesson.slotId,
      period: 2,
      studentIds: [studentIds.mina, studentIds.owen],
      goalIds: [goalIds.minaCoins, goalIds.owenAddition, goalIds.minaHelp],
    });
  });

  test('has no evaluation from today on', () => {
    expect(data.goalEvaluations.filter(({ date }) => date >= today)).toEqual([]);
  });

  test('has no plan for next week', () => {
    const friday = getWeekDates(mathLesson.date).at(-1)!;
    expect(data.lessonPlans.filter(({ date }) => date > friday)).toEqual([]);
  });

  test('ties each plan to a lesson that is held', () => {
    for (const { date, slotId, period, subject } of data.lessonPlans) {
      expect(findLesson(schedule, date, slotId!)).toMatchObject({ period, subject });
    }
  });

  test('ties each evaluation to a lesson of its student', () => {
    for (const { studentId, date, period, subject, authorId } of data.goalEvaluations) {
      expect(getStudentLessons(schedule, schedule.getStudent(studentId)!, date)).toContainEqual(
        expect.objectContaining({ period, subject, teacherId: authorId }),
      );
    }
  });

  test.each([
    ['behindAim', [goalIds.minaHelp, goalIds.owenSentence]],
    ['reviewTeaching', [goalIds.theoBlends]],
    [null, [goalIds.avaGreeting]],
  ])('has the expected goals with pace %s', (pace, expectedIds) => {
    const goals = activeGoals.filter((goal) => getPace(goal, listEvaluations(goal.id)) === pace);
    expect(goals.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('has one goal that is ready to mark achieved', () => {
    const goals = activeGoals.filter((goal) =>
      isReadyToMarkAchieved(goal, listEvaluations(goal.id)),
    );
    expect(goals).toMatchObject([{ id: goalIds.theoTurns }]);
  });

  test('has one active goal past its target date', () => {
    const goals = activeGoals.filter(({ targetDate }) => targetDate < today);
    expect(goals).toMatchObject([{ id: goalIds.owenSentence }]);
  });

  test('has one active goal whose latest evaluation is at least 14 days old', () => {
    const goals = activeGoals.filter((goal) => {
      const latestEvaluation = getLatestEvaluation(listEvaluations(goal.id));
      return latestEvaluation !== null && getDaysBetween(latestEvaluation.date, today) >= 14;
    });
    expect(goals).toMatchObject([{ id: goalIds.avaScissors }]);
  });
});

describe.each(['2024-10-16', '2028-10-18'])('with today %s far from serverTime', (today) => {
  const serverTime = getInstant('2026-10-14', '12:00', timeZone);
  const instants = [serverTime, getInstant(today, '12:00', timeZone)];
  const { data, inviteCodes } = buildSampleSchool({ today, timeZone, serverTime });

  test.each(instants)('the subscription is active at %d', (instant) => {
    expect(isSubscriptionActive(data.schools[0]!, instant)).toBe(true);
  });

  test.each(instants)('each invitation code has its named state at %d', (instant) => {
    const states = mapValues(inviteCodes, (code) =>
      getInviteCodeState(
        data.inviteCodes.find(({ id }) => id === code)!,
        instant,
      ),
    );
    expect(states).toEqual({
      openTeacher: 'active',
      openStaff: 'active',
      expired: 'expired',
      usedUp: 'usedUp',
      revoked: 'revoked',
    });
  });
});

test('the sample school has records in every category', () => {
  const { records } = buildSampleSchool({ today: '2026-10-14', timeZone }).data;
  expect(new Set(records.map(({ category }) => category))).toEqual(new Set(RECORD_CATEGORIES));
});
