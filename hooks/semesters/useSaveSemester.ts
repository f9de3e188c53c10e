import { pick } from 'es-toolkit/object/pick';

import { useEdits } from '@/hooks/data/useEdits';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useDialog } from '@/hooks/ui/useDialog';
import { buildCreate, buildUpdate } from '@/lib/documents/changes';
import { formatDateRange } from '@/lib/format/dates';
import { buildBellsCopy } from '@/lib/periods/bellsChanges';
import {
  buildEntryTrim,
  formatEntryName,
  listEntriesOutsideRange,
} from '@/lib/semesters/calendarEntries';
import type { SemesterValues } from '@/lib/semesters/semesterForm';
import { findCopySource } from '@/lib/semesters/semesterStatus';
import { translate } from '@/locales/translate';
import type { BellSchedule, CalendarDay, Semester } from '@/types/calendar';

interface SemesterWrites {
  /** Resolves to the new semester's id, or to null when the edit was not stored. */
  createSemester: (values: SemesterValues) => Promise<string | null>;
  /** Resolves to false when the edit was not stored or the user declined the calendar changes. */
  updateSemester: (base: Semester, values: SemesterValues) => Promise<boolean>;
}

export function useSaveSemester(): SemesterWrites {
  const calendar = useCalendar();
  const { saveEdit, saveEdits, createId } = useEdits();
  const { confirm } = useDialog();

  async function createSemester({
    copiesPeriods,
    ...fields
  }: SemesterValues): Promise<string | null> {
    const id = createId();
    const source = copiesPeriods ? findCopySource(calendar) : undefined;
    const isSaved = await saveEdit({
      summary: translate('semesters.editor.summary', { name: fields.name }),
      change: buildCreate('semesters', id, { ...fields, active: false }),
      children: source && buildBellsCopy(id, calendar.getSemesterSettings(source.id), createId),
    });
    return isSaved ? id : null;
  }

  function confirmTrim(entries: CalendarDay[], bellSchedules: BellSchedule[]): Promise<boolean> {
    const lines = entries.map((entry) =>
      translate('fields.labeledValue', {
        label: formatEntryName(entry, bellSchedules),
        value: formatDateRange(entry),
      }),
    );
    return confirm({
      title: translate('semesters.editor.trimTitle'),
      message: translate('semesters.editor.trimMessage', { entries: lines.join('\n') }),
      confirmLabel: translate('semesters.editor.trimConfirm'),
    });
  }

  async function updateSemester(base: Semester, values: SemesterValues): Promise<boolean> {
    const { calendarDays, bellSchedules } = calendar.getSemesterSettings(base.id);
    const staleEntries = listEntriesOutsideRange(calendarDays, values);
    if (staleEntries.length > 0 && !(await confirmTrim(staleEntries, bellSchedules))) return false;
    return saveEdits([
      {
        summary: translate('semesters.editor.summary', { name: values.name }),
        change: buildUpdate('semesters', base, pick(values, ['name', 'startDate', 'endDate'])),
      },
      ...staleEntries.map((entry) => ({
        summary: translate('semesters.entry.summary', {
          name: formatEntryName(entry, bellSchedules),
        }),
        change: buildEntryTrim(entry, values),
      })),
    ]);
  }

  return { createSemester, updateSemester };
}
