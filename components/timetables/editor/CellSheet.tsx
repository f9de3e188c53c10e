import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { TimetableEditor } from '@/hooks/timetables/useTimetableEditor';
import { type CellPosition, formatCellPosition } from '@/lib/timetables/cellPosition';
import { IDLE_MODE } from '@/lib/timetables/editorState';
import { formatSubjects } from '@/lib/timetables/inheritedSlots';
import { listCellSlots } from '@/lib/timetables/slotOperations';
import type { TimetableOwner } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';

import { SlotSheet } from './SlotSheet';

interface CellSheetProps {
  editor: TimetableEditor;
  owner: TimetableOwner;
  position: CellPosition;
}

/** Edits the cell's slot. When a student's cell holds two, the user first chooses one. */
export function CellSheet(props: CellSheetProps): ReactElement {
  const { editor, position } = props;
  const slots = listCellSlots(editor.state.slots, position);
  // An index past the last slot denotes a new slot.
  const [slotIndex, setSlotIndex] = useState(slots.length > 1 ? null : 0);

  if (slotIndex !== null) {
    return (
      <SlotSheet
        key={slotIndex}
        {...props}
        slot={slots[slotIndex]}
        otherSlot={slots.find((_slot, index) => index !== slotIndex)}
        onAddSecondSlot={() => setSlotIndex(slots.length)}
      />
    );
  }
  return (
    <Sheet
      title={formatCellPosition(position)}
      subtitle={translate('timetables.slot.chooseOne')}
      onClose={() => editor.dispatch({ type: 'setMode', mode: IDLE_MODE })}
    >
      <ListCard>
        {slots.map((slot, index) => (
          <ListRow
            key={slot.location}
            title={formatSubjects([slot], editor.classSlots)}
            subtitle={translate(`timetables.locations.${slot.location}`)}
            onPress={() => setSlotIndex(index)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
