import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import { ActiveInviteCard } from '@/components/invites/ActiveInviteCard';
import { EmailInviteSheet } from '@/components/invites/EmailInviteSheet';
import { InactiveInviteCard } from '@/components/invites/InactiveInviteCard';
import { NewInviteSheet } from '@/components/invites/NewInviteSheet';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/ListScreen';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useHasEmail } from '@/hooks/data/useHasEmail';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useInvites } from '@/hooks/members/useInvites';
import { useSchool } from '@/hooks/session/useSession';
import type { InviteListItem } from '@/lib/members/inviteList';
import { countFreeSeats } from '@/lib/members/subscription';
import { translate } from '@/locales/translate';

export function InviteCodesScreen(): ReactElement {
  const school = useSchool();
  const { invites, activeCount } = useInvites();
  const isSchoolLoaded = useIsSchoolLoaded();
  const hasEmail = useHasEmail();
  const { canWrite } = useWriteAccess('admin');
  const [isCreating, setIsCreating] = useState(false);
  const [inviteToEmail, setInviteToEmail] = useState<InviteListItem | null>(null);

  function renderInvite({ item, index }: ListRenderItemInfo<InviteListItem>): ReactElement {
    if (item.state === 'active') {
      return <ActiveInviteCard invite={item} onEmail={hasEmail ? setInviteToEmail : undefined} />;
    }
    return (
      <Column>
        {index === activeCount && <SectionLabel label={translate('invites.inactiveSection')} />}
        <InactiveInviteCard invite={item} />
      </Column>
    );
  }

  const { seatCount, seatLimit } = school;
  return (
    <>
      <ListScreen
        title={translate('invites.title')}
        subtitle={translate('members.seats.used', { seatCount, seatLimit })}
        fab={
          canWrite
            ? { label: translate('invites.new'), onPress: () => setIsCreating(true) }
            : undefined
        }
        data={invites}
        renderItem={renderInvite}
        emptyState={
          isSchoolLoaded ? (
            <EmptyState
              icon={KeyRound}
              tone="purple"
              title={translate('invites.empty.title')}
              message={translate('invites.empty.message')}
            />
          ) : (
            <LoadingState />
          )
        }
      >
        {countFreeSeats(school) === 0 && (
          <Banner tone="warning" message={translate('members.seats.fullHint')} />
        )}
      </ListScreen>
      {isCreating && <NewInviteSheet onClose={() => setIsCreating(false)} />}
      {inviteToEmail && (
        <EmailInviteSheet invite={inviteToEmail} onClose={() => setInviteToEmail(null)} />
      )}
    </>
  );
}
