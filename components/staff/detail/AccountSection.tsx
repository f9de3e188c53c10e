import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, useState } from 'react';

import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useMemberName } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

import { LinkAccountSheet } from './LinkAccountSheet';

export function AccountSection({ staff }: { staff: Staff }): ReactElement {
  const getMemberName = useMemberName();
  const { canWrite } = useWriteAccess('admin');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLinked = staff.membershipId !== null;
  const linkAction = {
    label: translate(isLinked ? 'staff.account.change' : 'staff.account.link'),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <SectionLabel
        label={translate('staff.account.title')}
        action={canWrite ? linkAction : undefined}
      />
      <ListCard>
        {isLinked ? (
          <ListRow
            leading={<IconBox icon={Link} tone="success" />}
            title={translate('staff.account.linked', { name: getMemberName(staff.membershipId) })}
            subtitle={translate('staff.account.linkedHint')}
          />
        ) : (
          <ListRow
            leading={<IconBox icon={Unlink} tone="neutral" />}
            title={translate('staff.account.unlinked')}
            subtitle={translate(canWrite ? 'staff.account.unlinkedHint' : 'staff.account.askAdmin')}
          />
        )}
      </ListCard>
      {isSheetOpen && <LinkAccountSheet staff={staff} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
