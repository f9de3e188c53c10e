import type { ReactElement } from 'react';

import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { SemesterSettings } from '@/lib/calendar/calendar';
import { formatDate, formatDateRange } from '@/lib/format/dates';
import { formatEntryName, listWeekdayDates } from '@/lib/semesters/calendarEntries';
import { translate } from '@/locales/translate';
import type { CalendarDay } from '@/types/calendar';

import { DAY_OFF_APPEARANCE, getEntryAppearance } from './entryAppearance';

interface EntryListProps {
  settings: SemesterSettings;
  /** Undefined when the user cannot edit. */
  onSelectEntry: ((entry: CalendarDay) => void) | undefined;
}

function formatEntryDetails(entry: CalendarDay): string {
  if (entry.startDate === entry.endDate) return formatDate(entry.startDate, 'withWeekday');
  const count = listWeekdayDates(entry).length;
  const countKey = entry.bellScheduleId ? 'semesters.schoolDayCount' : 'semesters.dayOffCount';
  return `${formatDateRange(entry)} · ${translate(countKey, { count })}`;
}

export function EntryList({ settings, onSelectEntry }: EntryListProps): ReactElement {
  return (
    <ListCard>
      {settings.calendarDays.length === 0 && (
        <ListRow
          title={translate('semesters.calendar.noEntries')}
          subtitle={onSelectEntry && translate('semesters.calendar.noEntriesHint')}
          leading={<IconBox {...DAY_OFF_APPEARANCE} size={38} />}
        />
      )}
      {settings.calendarDays.map((entry) => (
        <ListRow
          key={entry.id}
          title={formatEntryName(entry, settings.bellSchedules)}
          subtitle={formatEntryDetails(entry)}
          leading={<IconBox {...getEntryAppearance(entry)} size={38} />}
          onPress={onSelectEntry && (() => onSelectEntry(entry))}
        />
      ))}
    </ListCard>
  );
}
