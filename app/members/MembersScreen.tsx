import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useCallback, useState } from 'react';

import { SearchField } from '@/components/fields/SearchField';
import { MemberCard } from '@/components/members/MemberCard';
import { type MemberSelection, MemberSheets } from '@/components/members/MemberSheets';
import { SeatsCard } from '@/components/members/SeatsCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { LoadingState } from '@/components/ui/LoadingState';
import { useMembers } from '@/hooks/data/useMembers';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchool } from '@/hooks/session/useSession';
import { createSearchMatcher } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { Membership } from '@/types/school';

const SEARCH_MIN_MEMBER_COUNT = 8;

export function MembersScreen(): ReactElement {
  const navigation = useNavigation();
  const school = useSchool();
  const members = useMembers();
  const isSchoolLoaded = useIsSchoolLoaded();
  const { canWrite } = useWriteAccess('admin');
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<MemberSelection | null>(null);
  const openMenu = useCallback((member: Membership) => setSelection({ member, sheet: 'menu' }), []);

  const matchesQuery = createSearchMatcher(query);
  const matchingMembers = members.filter(({ displayName, role }) =>
    matchesQuery(displayName, translate(`school.roles.${role}`)),
  );
  const inviteAction = {
    icon: UserRoundPlus,
    label: translate('members.invite'),
    onPress: () => navigation.navigate('InviteCodes'),
  };
  return (
    <>
      <ListScreen
        title={translate('members.title')}
        subtitle={school.name}
        fab={canWrite ? inviteAction : undefined}
        data={isSchoolLoaded ? matchingMembers : []}
        renderItem={({ item }) => <MemberCard member={item} onSelect={openMenu} />}
        emptyState={
          isSchoolLoaded ? (
            <EmptyState
              icon={SearchX}
              title={translate('members.noMatch.title')}
              message={translate('members.noMatch.message')}
            />
          ) : (
            <LoadingState />
          )
        }
      >
        <SeatsCard />
        {(members.length >= SEARCH_MIN_MEMBER_COUNT || query !== '') && (
          <SearchField label={translate('members.search')} value={query} onChange={setQuery} />
        )}
      </ListScreen>
      {selection && <MemberSheets selection={selection} onChange={setSelection} />}
    </>
  );
}
