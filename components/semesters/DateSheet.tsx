import BellRing from 'lucide-react-native/icons/bell-ring';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { BellPreviewSheet } from '@/components/periods/BellPreviewSheet';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { formatDate, formatDateRange } from '@/lib/format/dates';
import { formatEntryName } from '@/lib/semesters/calendarEntries';
import { isDateInRange } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { CalendarDay, Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { EntrySheet } from './EntrySheet';

export interface DateSelection {
  sheet: 'preview' | 'menu' | 'form';
  date: IsoDate;
  /** The entry that the form edits. */
  entry?: CalendarDay;
}

interface DateSheetProps {
  semester: Semester;
  selection: DateSelection;
  onChange: (selection: DateSelection | null) => void;
}

/** Renders the sheet that `selection` names. */
export function DateSheet({ semester, selection, onChange }: DateSheetProps): ReactElement {
  const calendar = useCalendar();
  const { sheet, date } = selection;

  function closeSheet(): void {
    onChange(null);
  }

  if (sheet === 'preview') {
    return (
      <BellPreviewSheet
        calendar={calendar}
        semester={semester}
        initialDate={date}
        onClose={closeSheet}
      />
    );
  }
  if (sheet === 'form') {
    return (
      <EntrySheet semester={semester} entry={selection.entry} date={date} onClose={closeSheet} />
    );
  }

  const { calendarDays, bellSchedules } = calendar.getSemesterSettings(semester.id);
  const editActions = calendarDays
    .filter((entry) => isDateInRange(date, entry))
    .map((entry) => ({
      icon: Pencil,
      label: translate('semesters.calendar.editEntry', {
        name: formatEntryName(entry, bellSchedules),
      }),
      description: formatDateRange(entry, 'withWeekday'),
      onPress: () => onChange({ sheet: 'form', date, entry }),
    }));
  return (
    <ActionMenu
      title={formatDate(date, 'long')}
      onClose={closeSheet}
      actions={[
        ...editActions,
        {
          icon: Plus,
          label: translate('semesters.calendar.addAnother'),
          description: translate('semesters.calendar.addAnotherHint'),
          onPress: () => onChange({ sheet: 'form', date }),
        },
        {
          icon: BellRing,
          label: translate('periods.preview.title'),
          description: translate('periods.preview.hint'),
          onPress: () => onChange({ sheet: 'preview', date }),
        },
      ]}
    />
  );
}
