import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import type { TimetableEditor } from '@/hooks/timetables/useTimetableEditor';
import { getTimetableId } from '@/lib/documents/ids';
import { buildPreviewSlots } from '@/lib/timetables/slotDrafts';
import type { TimetableOwner } from '@/lib/timetables/timetableOwners';
import { buildTimetableWeek } from '@/lib/timetables/timetableWeek';
import { translate } from '@/locales/translate';

import { GridLegend } from '../GridLegend';
import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { SetUpState } from '../SetUpState';
import { ClashBanner } from './ClashBanner';
import { EditableGrid } from './EditableGrid';
import { OrphanTray } from './OrphanTray';
import { ReadOnlyGrid } from './ReadOnlyGrid';

interface EditorBodyProps {
  editor: TimetableEditor;
  owner: TimetableOwner;
  onStartFrom: () => void;
}

const ROW_HEIGHT = 58;

export function EditorBody({ editor, owner, onStartFrom }: EditorBodyProps): ReactElement {
  const { state, dispatch, isDirty } = editor;
  const { slots } = state;
  const { key } = state.base;
  const schedule = useSchedule();
  const { canWrite, readOnlyReason } = useWriteAccess(owner);
  const week = useMemo(() => {
    const shownSchedule = isDirty
      ? schedule.replaceTimetableSlots(getTimetableId(key), buildPreviewSlots(key, slots))
      : schedule;
    return buildTimetableWeek(shownSchedule, owner, key.semesterId);
  }, [schedule, isDirty, key, slots, owner]);

  const { periods } = schedule.getSemesterSettings(key.semesterId);
  if (periods.length === 0) return <SetUpState semesterId={key.semesterId} />;

  const layoutProps = {
    label: translate('timetables.editor.gridLabel'),
    periods,
    showsTimes: true,
    minRowHeight: ROW_HEIGHT,
  };
  // Content that an edit adds or removes follows the grid, so that cells never shift between taps.
  return (
    <>
      {readOnlyReason && <ReadOnlyNotice owner={owner} reason={readOnlyReason} isDirty={isDirty} />}
      {canWrite ? (
        <EditableGrid {...layoutProps} editor={editor} cells={week.cells} />
      ) : (
        <ReadOnlyGrid {...layoutProps} week={week} />
      )}
      <GridLegend cells={week.cells} />
      {canWrite && (
        <AppText variant="caption" align="center">
          {translate(slots.length > 0 ? 'timetables.editor.hint' : 'timetables.editor.emptyHint')}
        </AppText>
      )}
      {week.orphanedSlots.length > 0 && (
        <OrphanTray
          classSlots={editor.classSlots}
          slots={week.orphanedSlots}
          dispatch={canWrite ? dispatch : undefined}
        />
      )}
      <ClashBanner clashes={week.clashes} semesterId={key.semesterId} isDirty={isDirty} />
      {canWrite && slots.length === 0 && (
        <Button
          variant="dashed"
          icon={CopyPlus}
          label={translate('timetables.startFrom.title')}
          onPress={onStartFrom}
        />
      )}
    </>
  );
}
