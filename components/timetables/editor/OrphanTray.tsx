import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import Trash from 'lucide-react-native/icons/trash';
import type { Dispatch, ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { type CellPosition, formatCellPosition, getCellKey } from '@/lib/timetables/cellPosition';
import type { EditorAction } from '@/lib/timetables/editorReducer';
import { formatSubjects } from '@/lib/timetables/inheritedSlots';
import type { SlotDraft } from '@/lib/timetables/slotDrafts';
import { listCellSlots } from '@/lib/timetables/slotOperations';
import { translate } from '@/locales/translate';

interface OrphanTrayProps {
  slots: readonly SlotDraft[];
  classSlots: readonly SlotDraft[];
  /** Undefined when the timetable is read-only. */
  dispatch: Dispatch<EditorAction> | undefined;
}

export function OrphanTray({ slots, classSlots, dispatch }: OrphanTrayProps): ReactElement {
  const title = translate('timetables.orphans.title');
  const positions = uniqBy(sortBy(slots, ['period', 'weekday']), getCellKey);
  return (
    <Card tone="warning" role="group" aria-label={title}>
      <Column gap={2}>
        <AppText role="heading" aria-level={2} variant="cardTitle" tone="warning">
          {title}
        </AppText>
        <AppText tone="warning">{translate('timetables.orphans.message')}</AppText>
      </Column>
      <ListCard>
        {positions.map((position) => (
          <ListRow
            key={getCellKey(position)}
            title={formatSubjects(listCellSlots(slots, position), classSlots)}
            subtitle={formatCellPosition(position)}
            actions={dispatch && <OrphanActions position={position} dispatch={dispatch} />}
          />
        ))}
      </ListCard>
    </Card>
  );
}

interface OrphanActionsProps {
  position: CellPosition;
  dispatch: Dispatch<EditorAction>;
}

function OrphanActions({ position, dispatch }: OrphanActionsProps): ReactElement {
  const labelValues = { position: formatCellPosition(position) };
  return (
    <>
      <Button
        variant="text"
        label={translate('timetables.slot.move')}
        aria-label={translate('timetables.orphans.move', labelValues)}
        onPress={() =>
          dispatch({ type: 'setMode', mode: { kind: 'move', source: position, canSwap: false } })
        }
      />
      <IconButton
        icon={Trash}
        label={translate('timetables.orphans.delete', labelValues)}
        onPress={() => dispatch({ type: 'replaceCell', position, contents: [] })}
      />
    </>
  );
}
