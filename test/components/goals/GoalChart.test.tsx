import { fireEvent, screen } from '@testing-library/react-native';

import { GoalChart } from '@/components/goals/GoalChart';
import { renderWithUi } from '@/test/support/renderWithUi';
import { buildScore, goal } from '@/test/unit/goals/fixtures';

jest.mock('@/hooks/data/useMembers', () => ({ useMemberName: () => () => 'Dana Whitfield' }));

const RANGE = { startDate: '2026-09-01', endDate: '2026-10-31' };
const EVALUATIONS = [
  { ...buildScore('2026-09-01', 0), comment: 'Needed the number line' },
  { ...buildScore('2026-10-01', 3), comment: 'One reminder' },
];

function renderChart() {
  renderWithUi(<GoalChart goal={goal} evaluations={EVALUATIONS} range={RANGE} />);
  fireEvent(screen.getByTestId('goal-chart'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
}

function tapChart(locationX: number, locationY: number) {
  const chart = screen.getByRole('img', { name: /2 evaluations/ });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX, locationY } });
}

test('a tap near a point shows its evaluation', () => {
  renderChart();
  tapChart(100, 175);
  expect(screen.getByText('Needed the number line')).toBeOnTheScreen();
});

test('the next button selects the following evaluation', () => {
  renderChart();
  tapChart(100, 175);
  fireEvent.press(screen.getByRole('button', { name: 'Next evaluation' }));
  expect(screen.getByText('One reminder')).toBeOnTheScreen();
});

test('a tap away from every point clears the selection', () => {
  renderChart();
  tapChart(100, 175);
  tapChart(310, 175);
  expect(screen.queryByText('Needed the number line')).not.toBeOnTheScreen();
});
