import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { SetUpState } from '@/components/timetables/SetUpState';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

import { UnlinkedMembersBanner } from './UnlinkedMembersBanner';

interface StaffSetUpListProps {
  staffMembers: readonly Staff[];
  contentStyle: ViewStyle;
}

/** The overview of a school that has no staff or no active semester. */
export function StaffSetUpList({ staffMembers, contentStyle }: StaffSetUpListProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollBody contentStyle={contentStyle}>
      <UnlinkedMembersBanner />
      {staffMembers.length === 0 ? (
        <EmptyState
          icon={HeartHandshake}
          tone="teal"
          title={translate('staff.overview.emptyTitle')}
          message={translate('staff.overview.emptyMessage')}
        />
      ) : (
        <>
          <ListCard>
            {staffMembers.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                leading={<Avatar name={name} />}
                onPress={() => navigation.navigate('StaffDetail', { staffId: id })}
              />
            ))}
          </ListCard>
          <SetUpState />
        </>
      )}
    </ScrollBody>
  );
}
