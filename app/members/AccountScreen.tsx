import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { DisplayNameSheet } from '@/components/account/DisplayNameSheet';
import { LeaveSchoolSheet } from '@/components/account/LeaveSchoolSheet';
import { ProfileCard } from '@/components/account/ProfileCard';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useIsSubscriptionActive } from '@/hooks/data/useWriteAccess';
import { useSchool } from '@/hooks/session/useSession';
import { useSignOut } from '@/hooks/session/useSignOut';
import { translate } from '@/locales/translate';

export function AccountScreen(): ReactElement {
  const school = useSchool();
  const signOut = useSignOut();
  const isSchoolLoaded = useIsSchoolLoaded();
  // Not `useWriteAccess`: support staff may change their own name too.
  const canChangeName = useIsSubscriptionActive();
  const [openSheet, setOpenSheet] = useState<'name' | 'leave' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen title={translate('account.title')} subtitle={school.name}>
      <ProfileCard />
      <ListCard>
        {canChangeName && (
          <ListRow
            title={translate('account.name.title')}
            subtitle={translate('account.name.hint')}
            leading={<IconBox icon={Pencil} />}
            onPress={() => setOpenSheet('name')}
          />
        )}
        <ListRow
          title={translate('auth.signOut.action')}
          subtitle={translate('account.signOutHint')}
          leading={<IconBox icon={LogOut} tone="sky" />}
          hasChevron={false}
          onPress={signOut}
        />
      </ListCard>
      <SectionLabel label={translate('account.departureSection')} />
      {isSchoolLoaded ? (
        <ListCard>
          <ListRow
            title={translate('account.leave.title')}
            subtitle={translate('account.leave.hint')}
            leading={<IconBox icon={DoorOpen} tone="orange" />}
            onPress={() => setOpenSheet('leave')}
          />
          <ListRow
            title={translate('account.delete.title')}
            titleColor="error"
            subtitle={translate('account.delete.hint')}
            leading={<IconBox icon={Trash} tone="error" />}
            onPress={() => setOpenSheet('delete')}
          />
        </ListCard>
      ) : (
        <LoadingState />
      )}
      {openSheet === 'name' && <DisplayNameSheet onClose={closeSheet} />}
      {openSheet === 'leave' && <LeaveSchoolSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
