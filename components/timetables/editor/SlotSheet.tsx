import { compact } from 'es-toolkit/array/compact';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useRecentSlots } from '@/hooks/timetables/useRecentSlots';
import type { TimetableEditor } from '@/hooks/timetables/useTimetableEditor';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { getWeekdayBells } from '@/lib/calendar/bells';
import { formatTimeRange } from '@/lib/format/times';
import { type CellPosition, formatCellPosition } from '@/lib/timetables/cellPosition';
import { type EditorMode, IDLE_MODE } from '@/lib/timetables/editorState';
import { createSlotSchema } from '@/lib/timetables/schemas';
import { buildBlankContent } from '@/lib/timetables/slotDefaults';
import { buildSlotDraft, type SlotContent } from '@/lib/timetables/slotDrafts';
import { listCellSlots } from '@/lib/timetables/slotOperations';
import { isSchoolClass, type TimetableOwner } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';

import { LessonSourceField } from './LessonSourceField';
import { ExistingSlotActions, NewSlotActions } from './SlotActions';
import { SlotFields } from './SlotFields';

interface SlotSheetProps {
  editor: TimetableEditor;
  owner: TimetableOwner;
  position: CellPosition;
  /** Undefined for a new slot. */
  slot: SlotContent | undefined;
  /** The slot with the other location in a student's cell. */
  otherSlot: SlotContent | undefined;
  onAddSecondSlot: () => void;
}

export function SlotSheet({
  editor,
  owner,
  position,
  slot,
  otherSlot,
  onAddSecondSlot,
}: SlotSheetProps): ReactElement {
  const { state, dispatch } = editor;
  const { semesterId } = state.base.key;
  const schedule = useSchedule();
  const recentSlots = useRecentSlots(state.slots);
  const form = useSchemaForm(
    createSlotSchema(otherSlot?.location),
    slot ?? buildBlankContent(owner, otherSlot?.location),
  );
  const { control, handleSubmit, formState } = form;
  const classSlots = listCellSlots(editor.classSlots, position).filter(
    ({ location }) => location !== otherSlot?.location,
  );
  const { periods } = getWeekdayBells(schedule, semesterId, position.weekday, owner.grade);
  const period = periods.find(({ number }) => number === position.period);

  function setMode(mode: EditorMode): void {
    dispatch({ type: 'setMode', mode });
  }

  /** Returns a handler that validates the form, writes it to the cell and calls `onApplied`. */
  function createSubmitHandler(onApplied: (content: SlotContent) => void): () => void {
    return handleSubmit((content) => {
      dispatch({ type: 'replaceCell', position, contents: compact([otherSlot, content]) });
      onApplied(content);
    });
  }

  function deleteSlot(): void {
    dispatch({ type: 'replaceCell', position, contents: compact([otherSlot]) });
    setMode(IDLE_MODE);
  }

  const applyAndClose = createSubmitHandler(() => setMode(IDLE_MODE));
  const applyAndCopy = createSubmitHandler((content) =>
    setMode({ kind: 'brush', copiedSlots: [buildSlotDraft(content, position)] }),
  );
  const applyAndMove = createSubmitHandler(() =>
    setMode({ kind: 'move', source: position, canSwap: true }),
  );

  const footer = slot ? (
    <ExistingSlotActions
      onApply={applyAndClose}
      onCopy={applyAndCopy}
      onMove={applyAndMove}
      onDelete={deleteSlot}
    />
  ) : (
    <NewSlotActions onApply={applyAndClose} onCopy={applyAndCopy} />
  );

  return (
    <Sheet
      title={formatCellPosition(position)}
      subtitle={period ? formatTimeRange(period) : translate('timetables.slot.notHeld')}
      isDirty={formState.isDirty}
      onClose={() => setMode(IDLE_MODE)}
      footer={footer}
    >
      {(classSlots.length > 0 || slot?.inherited) && (
        <LessonSourceField form={form} classSlots={classSlots} />
      )}
      <SlotFields control={control} recentSlots={recentSlots} onSubmit={applyAndClose} />
      {slot && !otherSlot && !isSchoolClass(owner) && (
        <Button
          variant="dashed"
          icon={Plus}
          label={translate('timetables.slot.addSecond')}
          onPress={createSubmitHandler(onAddSecondSlot)}
        />
      )}
    </Sheet>
  );
}
