import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useEffect, useState } from 'react';

import { EditorView } from '@/components/timetables/editor/EditorView';
import { SemesterLoadState } from '@/components/timetables/SemesterLoadState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useReadableSemesters } from '@/hooks/timetables/useReadableSemesters';
import { useTimetableLoadStatus } from '@/hooks/timetables/useTimetableLoadStatus';
import { parseTimetableId } from '@/lib/documents/ids';
import { findTimetableOwner } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';

export function TimetableEditorScreen(): ReactElement {
  const navigation = useNavigation();
  const { timetableId } = useRouteParams<'TimetableEditor'>();
  const schedule = useSchedule();
  const key = parseTimetableId(timetableId);
  const owner = key && findTimetableOwner(schedule, key);
  const semester = useReadableSemesters().find(({ id }) => id === key?.semesterId);
  const loadStatus = useTimetableLoadStatus(semester?.id);
  // Activating another semester reloads the school; an open editor must stay mounted meanwhile.
  const [loadedTimetableId, setLoadedTimetableId] = useState<string | null>(null);
  const isLoaded = loadedTimetableId === timetableId;
  if (!isLoaded && semester && loadStatus === 'loaded') setLoadedTimetableId(timetableId);

  // On iOS, the full-screen back swipe would compete with a drag to the right.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (owner && semester && isLoaded)
    return <EditorView key={timetableId} owner={owner} semester={semester} />;
  return (
    <Screen title={translate('timetables.editor.title')}>
      {loadStatus === 'loaded' ? (
        <EmptyState
          icon={CalendarX}
          title={translate('timetables.editor.notFoundTitle')}
          message={translate('timetables.editor.notFoundMessage')}
          action={{
            label: translate('timetables.editor.showAll'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Timetables' }, { pop: true }),
          }}
        />
      ) : (
        <SemesterLoadState status={loadStatus} />
      )}
    </Screen>
  );
}
