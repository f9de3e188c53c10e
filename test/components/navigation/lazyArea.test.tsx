import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createLazyArea } from '@/app/navigation/lazyArea';
import { renderWithUi } from '@/test/support/renderWithUi';

const screens = { ExampleScreen: () => <Text>Example</Text> };

test('Retry repeats a failed import', async () => {
  const importScreens = jest.fn(async () => screens).mockRejectedValueOnce(new Error('offline'));
  const LazyScreen = createLazyArea(importScreens).createScreen('ExampleScreen');
  renderWithUi(<LazyScreen />);

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText('Example')).toBeOnTheScreen();
});

test('a loaded area renders synchronously', async () => {
  const LazyScreen = createLazyArea(async () => screens).createScreen('ExampleScreen');
  renderWithUi(<LazyScreen />);
  await screen.findByText('Example');
  screen.unmount();

  renderWithUi(<LazyScreen />);

  expect(screen.getByText('Example')).toBeOnTheScreen();
});
