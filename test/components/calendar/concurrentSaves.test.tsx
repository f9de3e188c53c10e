import { fireEvent, screen } from '@testing-library/react-native';

import { PeriodTimesScreen } from '@/app/calendar/PeriodTimesScreen';
import { SemestersScreen } from '@/app/calendar/SemestersScreen';
import { PeriodTimesTile } from '@/components/periods/PeriodTimesTile';
import { translate } from '@/locales/translate';
import {
  buildBellSchedule,
  buildMembership,
  buildPeriodTime,
  buildSemester,
} from '@/test/support/builders';
import { startMemberSession } from '@/test/support/memberSession';
import { renderWithUi } from '@/test/support/renderWithUi';
import { buildDateAssignment, parsePeriodSpans } from '@/test/support/schedules';

jest.mock('@/hooks/navigation/useRouteParams', () => ({ useRouteParams: () => ({}) }));
jest.mock('@/hooks/timetables/useSemesterTimetables', () => ({
  useSemesterTimetables: () => 'loaded',
}));
jest.mock('@/hooks/ui/useDiscardGuard', () => ({ useDiscardGuard: () => ({}) }));

const FALL = buildSemester({ name: 'Fall', startDate: '2026-08-31', endDate: '2026-12-18' });
const SCHEDULE_NAMES = ['Assembly', 'Testing'];

function startAdminSession(data) {
  startMemberSession({
    memberships: [buildMembership({ role: 'admin' })],
    semesters: [FALL],
    periodTimes: [buildPeriodTime()],
    ...data,
  });
}

function buildSpring(startDate: string) {
  return buildSemester({
    id: 'spring',
    name: 'Spring',
    active: false,
    startDate,
    endDate: '2027-05-28',
  });
}

function buildSchedulePair(scope) {
  const periods = parsePeriodSpans('10:00-10:40');
  return SCHEDULE_NAMES.map((name) => buildBellSchedule({ id: name, name, periods, ...scope }));
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-10-01T15:00Z') }));

test('each of two overlapping semesters names the other', () => {
  startAdminSession({ semesters: [FALL, buildSpring('2026-12-18')] });
  renderWithUi(<SemestersScreen />);
  expect(screen.getByText(/overlap Fall/)).toBeOnTheScreen();
  expect(screen.getByText(/overlap Spring/)).toBeOnTheScreen();
});

test('adjacent semesters show no warning', () => {
  startAdminSession({ semesters: [FALL, buildSpring('2026-12-19')] });
  renderWithUi(<SemestersScreen />);
  expect(screen.queryByText(/overlap/)).toBeNull();
});

describe.each([
  ['every day', { everyday: true }, []],
  ['on a weekday', { weekdays: [3] }, []],
  ['on a date', {}, SCHEDULE_NAMES.map((id) => buildDateAssignment('2026-10-14', id))],
])('two bell schedules that tie %s', (_description, scope, calendarDays) => {
  beforeEach(() => startAdminSession({ bellSchedules: buildSchedulePair(scope), calendarDays }));

  test('mark the tile for review', () => {
    renderWithUi(<PeriodTimesTile />);
    expect(screen.getByText(translate('periods.needsReview'))).toBeOnTheScreen();
  });

  test('are explained on the screen', () => {
    renderWithUi(<PeriodTimesScreen />);
    fireEvent.press(screen.getByText(/^Testing/));
    expect(screen.getByText(/Assembly already rings/)).toBeOnTheScreen();
  });
});

test('bell schedules without a tie do not mark the tile', () => {
  startAdminSession({ bellSchedules: buildSchedulePair({}) });
  renderWithUi(<PeriodTimesTile />);
  expect(screen.queryByText(translate('periods.needsReview'))).toBeNull();
});
