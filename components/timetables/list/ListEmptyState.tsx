import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { LoadStatus } from '@/hooks/data/useScopes';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';
import type { TimetableKey } from '@/types/timetable';

import { SemesterLoadState } from '../SemesterLoadState';

interface ListEmptyStateProps {
  ownerType: TimetableKey['ownerType'];
  loadStatus: LoadStatus;
  query: string;
}

export function ListEmptyState({
  ownerType,
  loadStatus,
  query,
}: ListEmptyStateProps): ReactElement {
  const { canWrite } = useWriteAccess();
  if (loadStatus !== 'loaded') return <SemesterLoadState status={loadStatus} />;
  if (query.trim() !== '')
    return (
      <EmptyState
        icon={Search}
        title={translate(`timetables.list.${ownerType}.noMatch`)}
        message={translate('timetables.list.noMatchHint')}
      />
    );
  return (
    <EmptyState
      icon={CalendarDays}
      title={translate(`timetables.list.${ownerType}.emptyTitle`)}
      message={translate(
        `timetables.list.${ownerType}.${canWrite ? 'emptyMessage' : 'readOnlyEmptyMessage'}`,
      )}
    />
  );
}
