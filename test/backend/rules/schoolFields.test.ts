import { range } from 'es-toolkit/math';
import { WEEKDAYS } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import { USERS } from './support/baseline';
import { setUpDatabase } from './support/database';
import { describeFields } from './support/describeFields';
import { SAMPLES } from './support/samples';
import {
  BOOLEAN,
  DATE,
  LONG_TEXT,
  NAME,
  PERIOD_SPAN,
  RANDOM_ID,
  SHORT_TEXT,
  TIMESTAMP,
  getEnumCases,
  getListCases,
  getMapCases,
  getNullableCases,
  type ValueCase,
} from './support/valueCases';

setUpDatabase();

const allGrades = range(LIMITS.highestGrade + 1);
const period = { number: 1, start: '09:00', end: '09:40' };
const dateRange = { startDate: '2026-08-01', endDate: '2027-06-29' };
const DATE_RANGE: Record<string, ValueCase[]> = {
  startDate: [...DATE, ['a date after endDate', '2027-06-30', '2027-06-29']],
  endDate: DATE,
};

describeFields(SAMPLES.school, {
  name: NAME,
  timeZone: [
    ['an empty string', '', 'Etc/GMT+5'],
    ['a space', 'America/Port au Prince', 'America/Port-au-Prince'],
  ],
});

describeFields(
  { ...SAMPLES.semester, ...dateRange },
  {
    ...DATE_RANGE,
    id: RANDOM_ID,
    name: NAME,
    active: [['true on creation', true, false]],
  },
);

describeFields(SAMPLES.periodTime, {
  ...PERIOD_SPAN,
  id: [['the id of another number', 'semester1_2', 'semester1_1']],
  label: SHORT_TEXT,
});

describeFields(SAMPLES.bellSchedule, {
  id: RANDOM_ID,
  name: NAME,
  grades: [
    ['an unknown grade', [LIMITS.highestGrade + 1], allGrades],
    ['more elements than grades', [0, ...allGrades], allGrades],
    ['a number', 1, [1]],
  ],
  weekdays: [
    ['Saturday', [6], WEEKDAYS],
    ['more elements than weekdays', [1, ...WEEKDAYS], WEEKDAYS],
  ],
  everyday: BOOLEAN,
  periods: getListCases(period, LIMITS.periodCount, getMapCases(period, PERIOD_SPAN)),
});

describeFields(
  { ...SAMPLES.calendarDay, ...dateRange },
  { ...DATE_RANGE, id: RANDOM_ID, name: NAME },
);

describe('with a bell schedule', () => {
  describeFields(
    { ...SAMPLES.calendarDay, bellScheduleId: 'bellSchedule1' },
    {
      name: [...SHORT_TEXT, ['null', null, '']],
    },
  );
});

describeFields(SAMPLES.announcement, {
  id: RANDOM_ID,
  title: NAME,
  body: LONG_TEXT,
  notify: BOOLEAN,
  sendEmail: BOOLEAN,
  emailStatus: [['a status on creation', 'sent', null]],
  pinned: BOOLEAN,
  visibleUntil: getNullableCases(DATE),
  createdAt: TIMESTAMP,
  editedAt: getNullableCases(TIMESTAMP),
});

describeFields(SAMPLES.announcementRead, {
  id: [['the id of another user', `announcement1_${USERS.admin}`, `announcement1_${USERS.owner}`]],
});

describeFields(SAMPLES.notificationPref, {
  userId: [['another user', USERS.admin, USERS.owner]],
  classStart: BOOLEAN,
  leadMinutes: [...getEnumCases([5, 10, 15]), ['another number', 20, 15]],
  changes: BOOLEAN,
  announcements: BOOLEAN,
  pushToken: [['a token on creation', 'token1', null]],
});
