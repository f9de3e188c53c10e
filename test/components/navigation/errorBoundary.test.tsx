import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/app/ErrorBoundary';
import { getPendingPath } from '@/app/navigation/pendingLink';

jest.mock('@/services/errorReporting');
jest.mock('expo-linking', () => ({
  createURL: () => 'stepbell://',
  getLinkingURL: () => 'stepbell://failing',
}));

function PendingScreen() {
  if (getPendingPath() === 'failing') throw new Error('render failed');
  return <Text>First tab</Text>;
}

test('the error screen restarts the app without the link that failed', () => {
  jest.spyOn(console, 'error').mockImplementation();
  render(
    <ErrorBoundary>
      <PendingScreen />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByText('Back to the start'));

  expect(screen.getByText('First tab')).toBeOnTheScreen();
});
