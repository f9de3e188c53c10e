import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { OTHER_BELLS_APPEARANCE } from '@/components/semesters/entryAppearance';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { IconBox } from '@/components/ui/IconBox';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useEdits } from '@/hooks/data/useEdits';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import type { BellsEditor } from '@/hooks/periods/useBellsEditor';
import {
  findSchedule,
  REGULAR_SCHEDULE_ID,
  removeSchedule,
  type ScheduleDetails,
  upsertSchedule,
} from '@/lib/periods/bellsDraft';
import { findScheduleError } from '@/lib/periods/bellsErrors';
import { formatRecurrence, formatScheduleGrades } from '@/lib/periods/scheduleText';
import { countMarkedDates } from '@/lib/semesters/calendarEntries';
import { translate } from '@/locales/translate';

import { ScheduleSheet } from './ScheduleSheet';

interface ScheduleSelectorProps {
  editor: BellsEditor;
  scheduleId: string;
  invalidScheduleIds: readonly string[];
  onSelect: (scheduleId: string) => void;
}

/** The schedule chips, and the rule of the selected named schedule. */
export function ScheduleSelector({
  editor,
  scheduleId,
  invalidScheduleIds,
  onSelect,
}: ScheduleSelectorProps): ReactElement {
  const { draft, draftSettings, setDraft } = editor;
  const { canWrite } = useWriteAccess('admin');
  const { createId } = useEdits();
  const [editedScheduleId, setEditedScheduleId] = useState<string | null>(null);
  const schedule = findSchedule(draft, scheduleId);
  const error = findScheduleError(draftSettings, scheduleId);
  const regularSchedule = { id: REGULAR_SCHEDULE_ID, name: translate('periods.regular') };

  function applyDetails(details: ScheduleDetails): void {
    setDraft(upsertSchedule(draft, details));
    onSelect(details.id);
  }

  return (
    <>
      <Row wrap role="group" aria-label={translate('periods.schedule.list')} gap={SPACING.small}>
        {[regularSchedule, ...draft.bellSchedules].map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            icon={id !== scheduleId && invalidScheduleIds.includes(id) ? TriangleAlert : undefined}
            isSelected={id === scheduleId}
            onPress={() => onSelect(id)}
          />
        ))}
        {canWrite && draft.periods.length > 0 && (
          <IconButton
            variant="outlined"
            icon={Plus}
            label={translate('periods.schedule.add')}
            onPress={() => setEditedScheduleId(createId())}
          />
        )}
      </Row>
      {schedule && (
        <ListCard>
          <ListRow
            title={formatRecurrence(
              schedule,
              countMarkedDates(draftSettings.calendarDays, scheduleId),
            )}
            subtitle={formatScheduleGrades(schedule.grades)}
            leading={<IconBox {...OTHER_BELLS_APPEARANCE} size={38} />}
            actions={
              canWrite && (
                <IconButton
                  variant="tinted"
                  icon={Pencil}
                  label={translate('periods.schedule.edit')}
                  onPress={() => setEditedScheduleId(scheduleId)}
                />
              )
            }
          />
        </ListCard>
      )}
      {error && <Banner tone="error" message={error} />}
      {editedScheduleId && (
        <ScheduleSheet
          scheduleId={editedScheduleId}
          settings={draftSettings}
          onSubmit={applyDetails}
          onDelete={() => setDraft(removeSchedule(draft, editedScheduleId))}
          onClose={() => setEditedScheduleId(null)}
        />
      )}
    </>
  );
}
