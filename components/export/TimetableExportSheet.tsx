import type { ReactElement } from 'react';

import { useSchedule } from '@/hooks/schedule/useSchedule';
import { getTimetableId } from '@/lib/documents/ids';
import { buildTimetableDocument } from '@/lib/export/timetableDocument';
import { buildPreviewSlots, type SlotDraft } from '@/lib/timetables/slotDrafts';
import type { TimetableKey } from '@/types/timetable';

import { ExportSheet } from './ExportSheet';

interface TimetableExportSheetProps {
  timetableKey: TimetableKey;
  /** Replaces the stored slots, so that the export includes unsaved edits. */
  slots?: readonly SlotDraft[];
  onClose: () => void;
}

export function TimetableExportSheet({
  timetableKey,
  slots,
  onClose,
}: TimetableExportSheetProps): ReactElement | null {
  const storedSchedule = useSchedule();
  const schedule = slots
    ? storedSchedule.replaceTimetableSlots(
        getTimetableId(timetableKey),
        buildPreviewSlots(timetableKey, slots),
      )
    : storedSchedule;
  const document = buildTimetableDocument(schedule, timetableKey);
  return document && <ExportSheet document={document} onClose={onClose} />;
}
