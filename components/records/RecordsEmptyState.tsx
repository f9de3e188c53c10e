import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import type { LoadStatus } from '@/hooks/data/useScopes';
import { translate } from '@/locales/translate';

interface RecordsEmptyStateProps {
  loadStatus: LoadStatus;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function RecordsEmptyState({
  loadStatus,
  isFiltered,
  onClearFilter,
}: RecordsEmptyStateProps): ReactElement | null {
  if (loadStatus === 'loading') return <LoadingState />;
  if (isFiltered) {
    return (
      <EmptyState
        icon={Search}
        title={translate('records.noMatch.title')}
        message={translate('records.noMatch.message')}
        action={{ label: translate('records.filter.clear'), onPress: onClearFilter }}
      />
    );
  }
  if (loadStatus === 'unavailable') return null;
  return (
    <EmptyState
      icon={NotebookPen}
      title={translate('records.empty.title')}
      message={translate('records.empty.message')}
    />
  );
}
