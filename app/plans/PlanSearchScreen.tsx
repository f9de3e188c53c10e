import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { SearchField } from '@/components/fields/SearchField';
import { PlanSearchResult } from '@/components/plans/PlanSearchResult';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useOwnPlans } from '@/hooks/plans/useOwnPlans';
import { usePlanReferences } from '@/hooks/plans/usePlanReferences';
import { usePlansLoadStatus } from '@/hooks/plans/usePlansLoadStatus';
import { searchPlans } from '@/lib/plans/planHistory';
import { translate } from '@/locales/translate';

export function PlanSearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const plans = useOwnPlans();
  const references = usePlanReferences();
  const results = useMemo(
    () => searchPlans(plans, deferredQuery, references),
    [plans, deferredQuery, references],
  );

  return (
    <ListScreen
      title={translate('plans.search.title')}
      data={results}
      renderItem={({ item }) => <PlanSearchResult plan={item} />}
      emptyState={<NoResultsState hasPlans={plans.length > 0} />}
    >
      <SearchField
        autoFocus
        label={translate('plans.search.label')}
        value={query}
        onChange={setQuery}
      />
      {results.length > 0 && (
        <SectionLabel label={translate('plans.search.resultCount', { count: results.length })} />
      )}
    </ListScreen>
  );
}

function NoResultsState({ hasPlans }: { hasPlans: boolean }): ReactElement {
  if (usePlansLoadStatus() === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon={hasPlans ? SearchX : NotebookPen}
      title={translate(hasPlans ? 'plans.search.noMatchTitle' : 'plans.search.emptyTitle')}
      message={translate(hasPlans ? 'plans.search.noMatchMessage' : 'plans.search.emptyMessage')}
    />
  );
}
