import { fireEvent, screen } from '@testing-library/react-native';
import { useReducer } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EditableGrid } from '@/components/timetables/editor/EditableGrid';
import { EditorFooter } from '@/components/timetables/editor/EditorFooter';
import { type EditorAction, reduceEditorState } from '@/lib/timetables/editorReducer';
import { createEditorState, type EditorMode, type EditorState } from '@/lib/timetables/editorState';
import { buildSlotCell } from '@/lib/timetables/gridCells';
import { renderWithUi } from '@/test/support/renderWithUi';
import { buildClassSlot, buildPeriodTimes } from '@/test/support/schedules';

const mathSlot = buildClassSlot('class1', { weekday: 1, period: 1, subject: 'Math', room: '' });

function EditorHarness({ mode }: { mode: EditorMode }) {
  const [state, dispatch] = useReducer(
    (current: EditorState, action: EditorAction) => reduceEditorState(current, action, []),
    {
      ...createEditorState({ key: mathSlot, timetable: null, slots: [mathSlot] }),
      mode,
    },
  );
  const editor = {
    state,
    dispatch,
    classSlots: [],
    isDirty: false,
    isSaving: false,
    saveChanges: jest.fn(),
  };
  return (
    <GestureHandlerRootView>
      <EditableGrid
        label="Week"
        editor={editor}
        periods={buildPeriodTimes('09:00-09:40')}
        cells={state.slots.map(buildSlotCell)}
      />
      <EditorFooter editor={editor} />
    </GestureHandlerRootView>
  );
}

test('a press completes a move without a gesture', () => {
  renderWithUi(<EditorHarness mode={{ kind: 'move', source: mathSlot, canSwap: true }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Friday, period 1: empty' }));

  expect(screen.getByRole('button', { name: 'Friday, period 1: Math' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Monday, period 1: empty' })).toBeOnTheScreen();
});

test('Undo reverts a filled cell and keeps the brush', () => {
  renderWithUi(<EditorHarness mode={{ kind: 'brush', copiedSlots: [mathSlot] }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Thursday, period 1: empty' }));
  fireEvent.press(screen.getByRole('button', { name: 'Friday, period 1: empty' }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getAllByRole('button', { name: /: Math$/ })).toHaveLength(2);
  expect(screen.getByText('Copying Math')).toBeOnTheScreen();
});
