import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { TodayScreen } from '@/app/today/TodayScreen';
import {
  buildGoal,
  buildMembership,
  buildSchool,
  buildSemester,
  buildStudent,
} from '@/test/support/builders';
import { startMemberSession } from '@/test/support/memberSession';
import { GRIFFITHS_SCHOOL } from '@/test/support/publishedSchools';
import { renderWithUi } from '@/test/support/renderWithUi';
import {
  buildDayOff,
  buildPeriodTimes,
  buildScheduleData,
  buildStudentSlot,
} from '@/test/support/schedules';
import type { CollectionName, SchoolData } from '@/types/collections';

// No sync engine runs here, so every on-demand scope counts as loaded.
jest.mock('@/hooks/data/useScopes', () => ({
  ...jest.requireActual('@/hooks/data/useScopes'),
  useScopes: () => 'loaded',
}));

const Stack = createNativeStackNavigator();

const FALL = buildSemester({ name: 'Fall', startDate: '2025-09-01', endDate: '2025-12-19' });
const SPRING = buildSemester({
  id: 'spring',
  name: 'Spring',
  startDate: '2026-01-12',
  endDate: '2026-05-29',
  active: false,
});
const MINA = buildStudent({ id: 'mina', name: 'Mina Kang' });
const THEO = buildStudent({ id: 'theo', name: 'Theo Lindgren', grade: 8 });

/** Renders Today for a school in Seoul, with Math on Monday, Art on Tuesday and PE on Thursday. */
function renderToday(instant: string, data: Partial<SchoolData<CollectionName>> = {}) {
  jest.useFakeTimers({ now: Date.parse(instant) });
  startMemberSession({
    schools: [buildSchool({ timeZone: 'Asia/Seoul' })],
    ...buildScheduleData({
      semesters: [FALL, SPRING],
      students: [MINA, THEO],
      slots: [
        buildStudentSlot('mina', { weekday: 1, subject: 'Math' }),
        buildStudentSlot('mina', { weekday: 2, subject: 'Art' }),
        buildStudentSlot('mina', { weekday: 4, subject: 'PE' }),
      ],
    }),
    ...data,
  });
  renderWithUi(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Today" component={TodayScreen} />
    </Stack.Navigator>,
  );
}

/** Throws unless exactly one lesson is current. */
function getCurrentLesson() {
  return screen.getByRole('button', { name: /min left/ });
}

function advanceOneMinute() {
  act(() => jest.advanceTimersByTime(60_000));
}

afterEach(() => {
  jest.useRealTimers();
});

test("uses the school's zone: Monday 17:10 in Los Angeles is Tuesday's first period in Seoul", () => {
  renderToday('2025-09-08T17:10:00-07:00');
  expect(screen.getByText('Tuesday · Regular bells')).toBeVisible();
  expect(getCurrentLesson()).toHaveTextContent(/9:00.*9:40.*Art.*30 min left/);
});

test('only one of two touching periods is current at their boundary', () => {
  renderToday('2025-09-08T11:59:00+09:00', {
    periodTimes: buildPeriodTimes('10:55-12:00 12:00-12:50'),
    slots: [buildStudentSlot('mina'), buildStudentSlot('mina', { period: 2, subject: 'Art' })],
  });
  expect(getCurrentLesson()).toHaveTextContent(/Math1 min left/);
  advanceOneMinute();
  expect(getCurrentLesson()).toHaveTextContent(/Art50 min left/);
});

test('midnight replaces a selected weekday with the new date', () => {
  renderToday('2025-09-08T23:59:00+09:00');
  fireEvent.press(screen.getByRole('tab', { name: 'Thursday, September 11' }));
  advanceOneMinute();
  expect(screen.getByRole('tab', { name: 'Tuesday, September 9' })).toBeSelected();
  expect(screen.getByText('Art')).toBeVisible();
});

test('another weekday has no current period', () => {
  renderToday('2025-09-08T09:10:00+09:00');
  fireEvent.press(screen.getByRole('tab', { name: 'Tuesday, September 9' }));
  expect(screen.getByText('Art')).toBeVisible();
  expect(screen.queryByText(/min left/)).toBeNull();
});

test('a day off shows its name instead of the lessons', () => {
  renderToday('2025-11-27T09:10:00+09:00', {
    calendarDays: [buildDayOff('2025-11-27', 'Thanksgiving')],
  });
  expect(screen.getByText('Thanksgiving')).toBeVisible();
  expect(screen.queryByText('PE')).toBeNull();
});

test('the same weekday after a day off has its lessons', () => {
  renderToday('2025-12-04T09:10:00+09:00', { calendarDays: [buildDayOff('2025-11-27')] });
  expect(getCurrentLesson()).toHaveTextContent(/PE/);
});

test('a weekend shows the next school day, skipping a day off', () => {
  renderToday('2025-09-06T09:10:00+09:00', { calendarDays: [buildDayOff('2025-09-08')] });
  expect(screen.getByText(/Next up: Tue, Sep 9/)).toBeVisible();
  expect(screen.getByText('Art')).toBeVisible();
});

test('lessons of one period follow the bells of their own grades', () => {
  renderToday('2025-09-08T11:20:00+09:00', {
    ...GRIFFITHS_SCHOOL,
    slots: [
      buildStudentSlot('mina', { period: 4 }),
      buildStudentSlot('theo', { period: 4, subject: 'Art' }),
    ],
  });
  expect(getCurrentLesson()).toHaveTextContent(/11:13.*12:07.*Math/);
  expect(screen.getByRole('button', { name: /Art/ })).toHaveTextContent(/11:43.*12:37/);
});

test.each([
  ['before the first semester', '2025-08-20', 'Fall starts Monday, September 1'],
  ['between semesters', '2025-12-29', 'Spring starts Monday, January 12'],
  ['in an inactive semester', '2026-01-13', 'Spring isn’t active'],
  ['after the last semester', '2026-06-02', 'Spring ended Friday, May 29'],
])('explains a date %s', (_description, date, expectedText) => {
  renderToday(`${date}T09:10:00+09:00`);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a teacher without a timetable is offered Create', () => {
  renderToday('2025-09-08T09:10:00+09:00', { slots: [] });
  expect(screen.getByText('No timetable yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create' })).toBeVisible();
});

test('a teacher in a semester without periods is told to ask the administrator', () => {
  renderToday('2025-09-08T09:10:00+09:00', { slots: [], periodTimes: [] });
  expect(screen.getByText(/Ask your administrator/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Create' })).toBeNull();
});

test('a staff member without a timetable is not offered Create', () => {
  renderToday('2025-09-08T09:10:00+09:00', {
    memberships: [buildMembership({ role: 'staff', staffId: 'staff1' })],
  });
  expect(screen.getByText('No timetable yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Create' })).toBeNull();
});

test('a student with a clash is flagged in both lessons', () => {
  renderToday('2025-09-08T08:00:00+09:00', {
    slots: [
      buildStudentSlot('mina'),
      buildStudentSlot('mina', { location: 'inclusive', subject: 'Art' }),
    ],
  });
  expect(screen.getAllByText('Clash: Mina is in two places')).toHaveLength(2);
});

describe('the checklist of a new teacher', () => {
  const memberships = [buildMembership({ joinedAt: Date.parse('2025-08-20T09:00:00+09:00') })];

  test('appears before the semester starts', () => {
    renderToday('2025-08-20T09:10:00+09:00', { memberships, students: [], slots: [] });
    expect(screen.getByText('0 of 3 done')).toBeVisible();
  });

  test('counts a timetable and students as done', () => {
    renderToday('2025-08-20T09:10:00+09:00', { memberships });
    expect(screen.getByText('2 of 3 done')).toBeVisible();
  });

  test('disappears with the first goal', () => {
    const goals = [buildGoal({ studentId: 'mina' })];
    renderToday('2025-08-20T09:10:00+09:00', { memberships, goals });
    expect(screen.queryByText('Get ready to teach')).toBeNull();
  });

  test('expires 30 days after joining', () => {
    renderToday('2025-09-19T09:10:00+09:00', { memberships });
    expect(screen.queryByText('Get ready to teach')).toBeNull();
  });
});

describe('at the end of a semester', () => {
  const memberships = [buildMembership({ role: 'admin' })];

  test('an administrator is asked for the next semester 14 days ahead', () => {
    renderToday('2025-12-05T09:10:00+09:00', { memberships, semesters: [FALL] });
    expect(screen.getByText('Fall ends Dec 19')).toBeVisible();
  });

  test('an administrator is not asked 15 days ahead', () => {
    renderToday('2025-12-04T09:10:00+09:00', { memberships, semesters: [FALL] });
    expect(screen.queryByText('Fall ends Dec 19')).toBeNull();
  });

  test('an administrator is not asked when the next semester exists', () => {
    renderToday('2025-12-19T09:10:00+09:00', { memberships });
    expect(screen.queryByText('Fall ends Dec 19')).toBeNull();
  });

  test('a teacher is offered the next timetables during the break', () => {
    renderToday('2025-12-29T09:10:00+09:00');
    expect(screen.getByRole('button', { name: 'Prepare timetables' })).toBeVisible();
  });

  test('a teacher with an empty new semester is told about copying', () => {
    renderToday('2026-01-12T09:10:00+09:00', {
      semesters: [
        { ...FALL, active: false },
        { ...SPRING, active: true },
      ],
      periodTimes: buildPeriodTimes('09:00-09:40', 'spring'),
    });
    expect(screen.getByText(/Copy your timetables/)).toBeVisible();
  });
});

test('an administrator is told about an unlinked staff account', () => {
  renderToday('2025-09-08T09:10:00+09:00', {
    memberships: [
      buildMembership({ role: 'admin' }),
      buildMembership({ userId: 'aide1', displayName: 'Rosa Diaz', role: 'staff' }),
    ],
  });
  expect(screen.getByText(/Rosa Diaz has joined/)).toBeVisible();
});
