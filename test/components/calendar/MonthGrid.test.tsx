import { fireEvent, screen } from '@testing-library/react-native';

import { MonthGrid } from '@/components/semesters/MonthGrid';
import { buildSchool, buildSemester } from '@/test/support/builders';
import { startMemberSession } from '@/test/support/memberSession';
import { renderWithUi } from '@/test/support/renderWithUi';
import { buildDayOff } from '@/test/support/schedules';

jest.mock('expo-localization', () => ({ useCalendars: () => [{ firstWeekday: 2 }] }));

const semester = buildSemester();

beforeEach(() => {
  startMemberSession({
    schools: [buildSchool()],
    semesters: [semester],
    calendarDays: [buildDayOff('2026-09-07', 'Labor Day')],
  });
});

test('pressing a day of the month selects its date', () => {
  const onSelectDate = jest.fn();
  renderWithUi(<MonthGrid semester={semester} month="2026-09" onSelectDate={onSelectDate} />);
  fireEvent.press(screen.getByRole('button', { name: 'Monday, September 7, Day off, Labor Day' }));
  expect(onSelectDate).toHaveBeenCalledWith('2026-09-07');
});

test('the month starts its weeks on the device’s first weekday', () => {
  renderWithUi(<MonthGrid semester={semester} month="2026-09" onSelectDate={jest.fn()} />);
  const [firstHeading] = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
  expect(firstHeading).toHaveTextContent('Mon');
});
