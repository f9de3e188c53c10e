import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { SectionList, type ViewStyle } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { createSearchMatcher } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

import { StaffWeekRow } from './StaffWeekRow';
import { UnlinkedMembersBanner } from './UnlinkedMembersBanner';
import { WeekdayHeader } from './WeekdayHeader';

interface StaffWeekListProps {
  staffMembers: readonly Staff[];
  semesterId: string;
  contentStyle: ViewStyle;
}

const SEARCHABLE_STAFF_COUNT = 8;

/** A virtualized row per staff member, below a sticky weekday header. */
export function StaffWeekList({
  staffMembers,
  semesterId,
  contentStyle,
}: StaffWeekListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const sections = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    const data = staffMembers.filter(({ name }) => matchesQuery(name));
    return data.length > 0 ? [{ data }] : [];
  }, [staffMembers, query]);
  const isSearchable = staffMembers.length >= SEARCHABLE_STAFF_COUNT || searchText !== '';

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={() => <WeekdayHeader />}
      renderItem={({ item }) => <StaffWeekRow staff={item} semesterId={semesterId} />}
      ListHeaderComponent={
        <Column>
          <UnlinkedMembersBanner />
          {isSearchable && (
            <SearchField
              label={translate('staff.overview.search')}
              value={searchText}
              onChange={setSearchText}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          title={translate('fields.noMatches')}
          message={translate('fields.noMatchesHint')}
        />
      }
      stickySectionHeadersEnabled
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}
