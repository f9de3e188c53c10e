import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/hooks/ui/useToast';
import { renderWithUi } from '@/test/support/renderWithUi';

async function pressButton(name: string) {
  // The handler's promise is not returned: it stays pending while a dialog is open.
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

async function dismissDirtySheet() {
  const onClose = jest.fn();
  renderWithUi(
    <Sheet title="Comment" isDirty onClose={onClose}>
      <Text>Draft</Text>
    </Sheet>,
  );
  await pressButton('Close');
  return onClose;
}

function SheetWithToast({ onUndo }: { onUndo: () => void }) {
  const { showToast } = useToast();
  return (
    <Sheet title="Slot" onClose={jest.fn()}>
      <Button
        label="Clear"
        onPress={() => showToast('Cleared', { action: { label: 'Undo', onPress: onUndo } })}
      />
    </Sheet>
  );
}

test('a dirty sheet stays open when the user keeps editing', async () => {
  const onClose = await dismissDirtySheet();
  await pressButton('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
});

test('a dirty sheet closes when the user discards', async () => {
  const onClose = await dismissDirtySheet();
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the hardware Back button closes only the topmost overlay', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await dismissDirtySheet();
  const newestListener = addListener.mock.lastCall?.[1] as () => boolean;
  await act(async () => newestListener());
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test('a toast action is reachable over an open sheet', async () => {
  const onUndo = jest.fn();
  renderWithUi(<SheetWithToast onUndo={onUndo} />);
  await pressButton('Clear');
  await pressButton('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
});
