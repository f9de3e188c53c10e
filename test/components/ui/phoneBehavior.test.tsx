import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { renderWithUi } from '@/test/support/renderWithUi';

const Stack = createNativeStackNavigator();

function ScreenWithSheet() {
  const navigation = useNavigation();
  return (
    <Sheet title="Comment" onClose={jest.fn()}>
      <Button label="Open" onPress={() => navigation.navigate('Announcements')} />
    </Sheet>
  );
}

function PushedScreen() {
  return <Screen title="Announcements" />;
}

function pushScreenOverSheet() {
  renderWithUi(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={ScreenWithSheet} />
      <Stack.Screen name="Announcements" component={PushedScreen} />
    </Stack.Navigator>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
}

function pressBackdrop({ isKeyboardVisible }) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  const onClose = jest.fn();
  renderWithUi(
    <Sheet title="Comment" onClose={onClose}>
      <Text>Draft</Text>
    </Sheet>,
  );
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  fireEvent(screen.getByTestId('backdrop', { includeHiddenElements: true }), 'responderRelease');
  return { onClose, dismissKeyboard };
}

test('an open sheet does not cover a pushed screen', () => {
  pushScreenOverSheet();
  expect(screen.queryByText('Comment')).toBeNull();
  expect(screen.getByText('Announcements')).toBeOnTheScreen();
});

test('an open sheet returns with its screen', () => {
  pushScreenOverSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByText('Comment')).toBeOnTheScreen();
});

test('with the keyboard open, a backdrop press dismisses only the keyboard', () => {
  const { onClose, dismissKeyboard } = pressBackdrop({ isKeyboardVisible: true });
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test('with the keyboard closed, a backdrop press closes the sheet', () => {
  expect(pressBackdrop({ isKeyboardVisible: false }).onClose).toHaveBeenCalledTimes(1);
});

test('a search field keeps typed text before its value prop changes', () => {
  renderWithUi(<SearchField label="Search" value="" onChange={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('Search'), 'Mi');
  expect(screen.getByLabelText('Search')).toHaveProp('value', 'Mi');
});

test('a search field follows a change of its value prop', () => {
  renderWithUi(<SearchField label="Search" value="Mina" onChange={jest.fn()} />);
  screen.rerender(<SearchField label="Search" value="" onChange={jest.fn()} />);
  expect(screen.getByLabelText('Search')).toHaveProp('value', '');
});

test('a switch passes its label to the native view', () => {
  renderWithUi(<SwitchRow label="Reminders" value onChange={jest.fn()} />);
  expect(screen.getByLabelText('Reminders')).toHaveProp('accessibilityLabel', 'Reminders');
});
