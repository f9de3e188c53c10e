import { buildGeneratedSchool } from '@/dev/seed';
import { findLesson } from '@/lib/schedule/lessons';
import { createSchedule } from '@/lib/schedule/schedule';

const OPTIONS = {
  // A Monday has the fewest past lessons for evaluations.
  today: '2026-10-12',
  timeZone: 'America/Chicago',
  serverTime: Date.UTC(2026, 9, 12),
  size: 'usual',
  randomSeed: 1,
} as const;

const { data, accounts, measured } = buildGeneratedSchool(OPTIONS);

test('the same randomSeed gives the same documents', () => {
  expect(buildGeneratedSchool(OPTIONS).data).toEqual(data);
});

test('another randomSeed gives other students', () => {
  expect(buildGeneratedSchool({ ...OPTIONS, randomSeed: 2 }).data.students).not.toEqual(
    data.students,
  );
});

test('the measured teacher owns 10 of 30 students', () => {
  expect(data.students).toHaveLength(30);
  expect(
    data.students.filter(({ ownerTeacherId }) => ownerTeacherId === accounts.teacher.userId),
  ).toHaveLength(10);
});

test('the measured goal has 500 evaluations', () => {
  expect(data.goalEvaluations.filter(({ goalId }) => goalId === measured.goalId)).toHaveLength(500);
});

test('the measured teacher teaches the measured lesson today', () => {
  const lesson = findLesson(createSchedule(data), OPTIONS.today, measured.lesson.slotId);
  expect(lesson?.teacherId).toBe(accounts.teacher.userId);
});
