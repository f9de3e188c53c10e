import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMembers } from '@/hooks/data/useMembers';
import { useMember } from '@/hooks/session/useSession';
import { translate } from '@/locales/translate';

interface UnlinkedAccountNoticeProps {
  /** Renders an empty state instead of a banner, for a screen with no other content. */
  isEmptyState?: boolean;
}

/** For the role `staff`: names the administrators while the membership has no `staffId`. */
export function UnlinkedAccountNotice({
  isEmptyState,
}: UnlinkedAccountNoticeProps): ReactElement | null {
  const { staffId } = useMember();
  const admins = useMembers().filter(({ role }) => role === 'admin');
  if (staffId !== null) return null;
  const names = admins
    .map(({ displayName }) => displayName)
    .join(translate('timetables.readOnly.nameSeparator'));
  const Notice = isEmptyState ? EmptyState : Banner;
  return (
    <Notice
      icon={Link}
      title={translate('staff.own.unlinkedTitle')}
      message={translate('staff.own.unlinkedMessage', { names })}
    />
  );
}
