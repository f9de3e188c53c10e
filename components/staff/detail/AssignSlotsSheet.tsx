import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';

import { OptionSheet } from '@/components/fields/OptionSheet';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useSlotAssignment } from '@/hooks/staff/useSlotAssignment';
import { useToast } from '@/hooks/ui/useToast';
import { getShortName } from '@/lib/format/shortNames';
import type { Cell } from '@/lib/schedule/types';
import { formatCellPosition } from '@/lib/timetables/cellPosition';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

import { EditFooter } from '../EditFooter';
import { ReadOnlyAssignments } from './ReadOnlyAssignments';

interface AssignSlotsSheetProps {
  staff: Staff;
  cell: Cell;
  onClose: () => void;
}

export function AssignSlotsSheet({ staff, cell, onClose }: AssignSlotsSheetProps): ReactElement {
  const [isDaily, setIsDaily] = useState(false);
  const { options, selectedValues, isDirty, toggleOption, saveSelection } = useSlotAssignment(
    staff,
    cell,
    isDaily,
  );
  const { showToast } = useToast();

  async function submitSelection(): Promise<void> {
    if (!(await saveSelection())) return;
    showToast(translate('common.saved'));
    onClose();
  }

  if (options.length === 0) {
    return (
      <Sheet title={formatCellPosition(cell)} onClose={onClose}>
        <ReadOnlyAssignments staffId={staff.id} cell={cell} />
        <EmptyState
          icon={CalendarDays}
          title={translate('staff.lessons.emptyTitle')}
          message={translate('staff.lessons.emptyMessage')}
        />
      </Sheet>
    );
  }
  return (
    <OptionSheet
      role="checkbox"
      title={formatCellPosition(cell)}
      subtitle={translate('staff.lessons.question', { name: getShortName(staff.name) })}
      options={options}
      selectedValues={selectedValues}
      isDirty={isDirty}
      onSelect={toggleOption}
      onClose={onClose}
      footer={
        <>
          <ReadOnlyAssignments staffId={staff.id} cell={cell} />
          <SwitchRow
            label={translate('staff.lessons.daily', { period: cell.period })}
            value={isDaily}
            onChange={setIsDaily}
          />
          <EditFooter label={translate('staff.lessons.save')} onPress={submitSelection} />
        </>
      }
    />
  );
}
